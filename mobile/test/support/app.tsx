import { renderRouter, screen, userEvent } from "expo-router/testing-library";
import { queryClient, wipeCache } from "@/lib/api/cache";
import { SERVER_URL } from "@/lib/api/address";
import { sessionToken } from "@/lib/session/token";
import { clientFor } from "../../../server/test/support/client";

export const server = clientFor(SERVER_URL);

afterEach(() => queryClient.clear());

export function openApp(initialUrl: string, member?: { token: string }) {
  sessionToken.set(member?.token ?? null);
  wipeCache();
  renderRouter("./app", { initialUrl });
}

/** Waits until the control is there and enabled, then presses it. */
export async function press(name: string | RegExp, role = "button") {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  await userEvent.press(control);
}

export async function fill(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
