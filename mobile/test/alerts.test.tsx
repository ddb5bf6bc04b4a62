import { randomUUID } from "node:crypto";
import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { getPermissionsAsync, requestPermissionsAsync, scheduleNotificationAsync } from "expo-notifications";
import { Linking } from "react-native";
import { liveConnected } from "@/lib/live/socket";
import { openApp, press, server } from "./support/app";

function setPermission(status) {
  getPermissionsAsync.mockResolvedValue({
    status,
    granted: status === "granted",
    canAskAgain: status !== "denied",
  });
}

async function openAlerts() {
  const code = randomUUID().slice(0, 8).toUpperCase();
  await server.addInstrument(code, { name: "Sakura Rail", class: "jp_stock" }, { "2027-01-07": 1000 });
  const member = await server.newMember();
  await member.put(`/favourites/${code}`, {});
  openApp("/alerts", member);
  const isGranted = async () => (await member.get("/alerts/settings")).pushGranted;
  return { code, member, isGranted };
}

test("the first switch asks for permission, and a sharp fall becomes a system notification", async () => {
  setPermission("undetermined");
  requestPermissionsAsync.mockImplementation(async () => setPermission("granted"));
  const { code, member, isGranted } = await openAlerts();
  await press(/Sakura Rail/, "switch");
  await waitFor(async () => {
    expect([
      await isGranted(),
      (await member.get("/favourites")).items[0].alertsOn,
      liveConnected.get(),
    ]).toEqual([true, true, true]);
  });

  await server.operator.post("/practice/prices", { code, price: 940 });
  await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  expect(scheduleNotificationAsync.mock.calls[0][0].content).toEqual({
    title: "Sakura Rail",
    body: "Down sharply: −6.00% on the previous close",
    data: { code },
  });
});

test("a denied permission shows a hint that opens settings, and goes once it is given there", async () => {
  setPermission("denied");
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  const { isGranted } = await openAlerts();
  await press("Open settings");
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(await isGranted()).toBe(false);

  act(() => focusManager.setFocused(false));
  setPermission("granted");
  act(() => focusManager.setFocused(true));
  await waitFor(async () => expect(await isGranted()).toBe(true));
  expect(screen.queryByText("Notifications are off")).toBeNull();
});
