// The web's drags use the browser's own events, which keeps 1.1 MB of gesture libraries out of its script.
export { Fragment as GestureRoot } from "react";
