import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SavingsChart } from "@/lib/chart/SavingsChart";
import { setPreferences } from "@/lib/storage/preferences";

const POINTS = [
  { date: "2027-01-06", paidInYen: 1000, valueYen: 1000 },
  { date: "2027-01-07", paidInYen: 2000, valueYen: 2200 },
  { date: "2027-01-08", paidInYen: 10_000, valueYen: 9950 },
];

async function showChart() {
  const Plan = jest.fn(() => <SavingsChart points={POINTS} label="Value" />);
  render(<Plan />, { wrapper: GestureHandlerRootView });
  // Lets the icon font load.
  await act(async () => {});
  return Plan;
}

test("a screen reader steps through the chart, which rewrites the hero and leaves the screen alone", async () => {
  const Plan = await showChart();
  const chart = screen.getByRole("slider", {
    name: "Value, Jan 6, 2027 to Jan 8, 2027. ¥10,000 paid in is worth ¥9,950.",
  });
  expect(screen.getByText("−¥50 (−0.50%)")).toBeOnTheScreen();

  fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName: "decrement" } });
  expect(chart).toHaveAccessibilityValue({ text: "¥2,200 · Jan 7, 2027 · ¥2,000 paid in" });
  expect(screen.getByText("+¥200 (+10.00%)")).toBeOnTheScreen();
  expect(Plan).toHaveBeenCalledTimes(1);
});

test("hidden amounts appear nowhere in a chart, its labels included", async () => {
  setPreferences({ amountsHidden: true });
  await showChart();
  expect(screen.getByText("High ¥••••", { includeHiddenElements: true })).toBeOnTheScreen();
  expect(JSON.stringify(screen.toJSON(), ["children", "props", "aria-label", "aria-valuetext"])).not.toMatch(
    /9,950|10,000/,
  );
});
