import { randomUUID } from "node:crypto";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchCameraAsync } from "expo-image-picker";
import { SERVER_URL } from "@/lib/api/address";
import { fill, openApp, press, server } from "./support/app";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
}));

const signUp = () =>
  server.visitor.post("/auth/sign-up", {
    loginId: randomUUID(),
    password: "a quiet savings jar",
    displayName: "Hana",
  });

test("the consent page cannot leave our origin, and a failed load shows the message", async () => {
  const broker = { loginId: randomUUID(), password: "the firm's own password" };
  await server.operator.post("/practice/logins", broker);
  openApp("/link", await signUp());
  await fill("Brokerage login ID", broker.loginId);
  await fill("Brokerage password", broker.password);
  await press("Continue");

  const page = await waitFor(() => screen.UNSAFE_getByType("WebView"));
  const allows = (url: string) => page.props.onShouldStartLoadWithRequest({ url });
  expect(allows(page.props.source.uri)).toBe(true);
  expect(
    ["https://example.com/", `${SERVER_URL}@example.com/`, `${SERVER_URL}0/`, "tel:110"].filter(allows),
  ).toEqual([]);

  fireEvent(page, "error");
  expect(await screen.findByText("Could not link; check your ID or try later")).toBeOnTheScreen();
});

test("the application reaches the photo, where a denied camera is explained", async () => {
  const member = await signUp();
  await server.as(member.token).patch("/application", {
    familyName: "見本",
    givenName: "花子",
    familyKana: "みほん",
    givenKana: "はなこ",
    birthDate: "19900102",
    postcode: "1000001",
    address: "東京都千代田区千代田1-1",
    building: "",
    phone: "09012345678",
    occupation: "student",
  });
  openApp("/open-account", member);
  await press("Never", "radio");
  await press("Next");
  await press("Take a photo");
  expect(await screen.findByText(/not allowed to use the camera/)).toBeOnTheScreen();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
