import { showToast } from "@/lib/components/Toast";
import { createLocalGateway } from "./localGateway";
import type { PushGateway } from "./PushGateway";

/** In a browser an alert shows inside the page, which needs no permission. */
export const pushGateway: PushGateway = createLocalGateway();

pushGateway.onReceive(({ title, body }) => showToast(`${title} · ${body}`));
