import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { hasSharedData, sharedFile } from "../support/shared-data";
import { marketServer } from "./support";

const AS_TRADED = "date,close\n2021-09-27,5000\n2021-09-28,5100\n2021-09-29,1030\n2021-09-30,1000";
const ADJUSTED = "date,close\n2021-09-27,1000\n2021-09-28,1020\n2021-09-29,1030\n2021-09-30,1000";

async function share(now = "2021-10-01T10:00:00+09:00") {
  const { addShare, operator, chartOf } = await marketServer({ now });
  await addShare("A");
  return {
    importFile: (file) => operator.send("POST", "/operator/instruments/A/prices", file),
    split: (day, ratio) => operator.send("POST", "/operator/instruments/A/splits", { day, ratio }),
    chart: async () => (await chartOf("A", "1M")).map(({ price }) => price),
  };
}

const refusal = (words) => ({ status: 422, body: { error: expect.stringContaining(words) } });

test("a split is refused over adjusted prices, and taken once they are imported as traded", async () => {
  const { importFile, split, chart } = await share();
  await importFile(ADJUSTED);
  expect(await split("2021-09-29", 5)).toMatchObject(refusal("already adjusted"));
  expect(await chart()).toEqual([1000, 1020, 1030, 1000]);
  await importFile(AS_TRADED);
  expect((await split("2021-09-29", 5)).status).toBe(200);
  expect(await chart()).toEqual([1000, 1020, 1030, 1000]);
});

test("an adjusted file is refused after the split, whole or only its earlier days", async () => {
  const { importFile, split, chart } = await share();
  await split("2021-09-29", 5);
  expect(await importFile(ADJUSTED)).toMatchObject(refusal("Line 3: the close goes from 1020 on 2021-09-28"));
  await importFile(AS_TRADED);
  expect(await importFile("date,close\n2021-09-28,1020")).toMatchObject(refusal("already adjusted"));
  expect(await chart()).toEqual([1000, 1020, 1030, 1000]);
});

test("a split on the wrong day is refused", async () => {
  const { importFile, split } = await share();
  await importFile(AS_TRADED);
  expect(await split("2021-09-30", 5)).toMatchObject(refusal("day or ratio"));
});

test.each([
  ["a rise of 30% on the day", "2021-09-28,1000\n2021-09-29,650", 200],
  ["adjusted prices that fell 25% on the day", "2021-09-28,500\n2021-09-29,375", 422],
  ["prices too far apart to tell", "2020-09-28,1000\n2021-09-29,1000", 200],
])("a 2-for-1 split over %s", async (_, rows, status) => {
  const { importFile, split } = await share();
  await importFile(`date,close\n${rows}`);
  expect((await split("2021-09-29", 2)).status).toBe(status);
});

test.skipIf(!hasSharedData).each([
  ["7203-unadjusted.csv", "2021-09-29", 5, 200],
  ["9432.csv", "2023-06-29", 25, 422],
])("the real split in %s", async (file, day, ratio, status) => {
  const { importFile, split } = await share("2025-01-06T10:00:00+09:00");
  expect((await importFile(readFileSync(sharedFile(`prices/${file}`)))).status).toBe(200);
  expect((await split(day, ratio)).status).toBe(status);
});
