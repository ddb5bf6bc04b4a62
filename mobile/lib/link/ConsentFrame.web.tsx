import type { ReactNode } from "react";
import type { ConsentFrameProps } from "./ConsentFrame";

const FILL = { flex: 1, border: 0 };

/** The web app's content security policy keeps the frame on our origin. */
export function ConsentFrame({ url, title, onLoad }: ConsentFrameProps): ReactNode {
  return (
    <iframe src={url} title={title} sandbox="allow-forms allow-same-origin" onLoad={onLoad} style={FILL} />
  );
}
