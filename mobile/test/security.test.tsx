import { randomUUID } from "node:crypto";
import { act, screen, waitFor } from "@testing-library/react-native";
import { authenticateAsync, getEnrolledLevelAsync } from "expo-local-authentication";
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { AppState, Linking, Platform } from "react-native";
import { sessionToken } from "@/lib/session/token";
import { setPreferences } from "@/lib/storage/preferences";
import { fill, openApp, press, server } from "./support/app";

const PASSWORD = "a quiet savings jar";
const phoneSays = (success: boolean) => jest.mocked(authenticateAsync).mockResolvedValue({ success });
const cover = () => screen.queryByTestId("lock-cover");
const lockSwitch = (checked: boolean) => screen.findByRole("switch", { name: /App lock/, checked });

async function moveTo(status: string) {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([event]) => event === "change");
  await act(async () => listeners.forEach(([, listener]) => listener(status)));
}

async function returnAfter(seconds: number) {
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() - seconds * 1000);
  await moveTo("background");
  clock.mockRestore();
  expect(cover()).not.toBeNull();
  await moveTo("active");
}

test("the app lock is turned on by the phone's owner, and asks again after a minute away", async () => {
  setPreferences({ appLock: false });
  openApp("/settings", await server.newMember());
  jest.mocked(getEnrolledLevelAsync).mockResolvedValueOnce(0);
  await press(/App lock/, "switch");
  await screen.findByText("Set a passcode on this phone first");
  phoneSays(false);
  await press(/App lock/, "switch");
  await lockSwitch(false);
  expect(preventScreenCaptureAsync).not.toHaveBeenCalled();
  phoneSays(true);
  await press(/App lock/, "switch");
  await lockSwitch(true);
  expect(cover()).toBeNull();
  expect(
    Platform.OS === "ios" ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
  ).toHaveBeenCalled();

  phoneSays(false);
  await returnAfter(30);
  expect(cover()).toBeNull();
  for (const seconds of [61, -3600]) {
    phoneSays(false);
    await returnAfter(seconds);
    await returnAfter(1);
    await press("Unlock");
    expect(cover()).not.toBeNull();
    phoneSays(true);
    await press("Unlock");
    await waitFor(() => expect(cover()).toBeNull());
  }
});

test("a locked app opens locked, and signing out is the other way past", async () => {
  setPreferences({ appLock: true });
  phoneSays(false);
  openApp("/settings", await server.newMember());
  await press("Sign out and use my password");
  expect(sessionToken.get()).toBeNull();
  expect(cover()).toBeNull();
});

test("the new key goes to the authenticator app by link, and a phone without one is told", async () => {
  const login = { loginId: randomUUID(), password: PASSWORD, displayName: "Hana" };
  const openURL = jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("No app handles this link"));
  openApp("/two-step", await server.visitor.post("/auth/sign-up", login));
  await fill("Password", PASSWORD);
  await press("Next");
  await press("Open authenticator app");
  const key = screen.getByTestId("secret").props.children.replaceAll(" ", "");
  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(`^otpauth://totp/Kotsubu:.+secret=${key}&`));
  await screen.findByText(/No authenticator app was found/);
});
