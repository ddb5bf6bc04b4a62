import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, describe, expect, test } from "vitest";
import { OPERATOR_TOKEN } from "../support/client";
import { runCommand } from "../support/program";
import { hasSharedData, sharedFile } from "../support/shared-data";
import { marketServer } from "./support";

const folder = mkdtempSync(join(tmpdir(), "kotsubu-files-"));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(name, text) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

const navs = saved("navs.csv", "date,nav\n2027-01-05,10000\n2027-01-06,5000\n2027-01-07,10000");

describe("whatif", () => {
  test("prints a summary: 100, 200 and 100 units, worth ¥400", async () => {
    const { code, output } = await runCommand(["whatif", navs]);
    expect(code).toBe(0);
    expect(output).toMatch(/Paid in +¥300\n +Units +400\n +Value +¥400\n +Gain +\+¥100 \(\+33\.3%\)/);
    expect(output).toContain("-¥50 (-25.0%) on 2027-01-06");
  });

  test.each([
    [[navs, "--amount", "99"], /Minimum 100 yen/],
    [[navs, "--from", "2027-02-01"], /NAVs run from 2027-01-05 to 2027-01-07/],
    [[navs, "--frequency", "monthly", "--day", "0"], /day of the month/],
    [[join(folder, "absent.csv")], /no such file/],
  ])("refuses bad input (%#)", async (args, message) => {
    expect(await runCommand(["whatif", ...args])).toEqual({
      code: 1,
      output: expect.stringMatching(message),
    });
  });

  test.skipIf(!hasSharedData)("agrees with every separately computed plan", async () => {
    const cases = JSON.parse(readFileSync(sharedFile("plan-cases.json"), "utf8"));
    expect(cases).toHaveLength(7);
    for (const { file, amountYen, frequency, dayOfMonth, from, to, priceLag, expected } of cases) {
      const options = `--amount ${amountYen} --frequency ${frequency} --from ${from} --to ${to} --price-lag ${priceLag} --json`;
      const { output } = await runCommand([
        "whatif",
        sharedFile(file),
        ...options.split(" "),
        ...(dayOfMonth ? ["--day", `${dayOfMonth}`] : []),
      ]);
      expect(JSON.parse(output), file).toMatchObject(expected);
    }
  });
});

test("import sends files to a running server and says what happened", async () => {
  const server = await marketServer();
  const run = (args, token = OPERATOR_TOKEN) =>
    runCommand(["import", ...args, "--server", server.url], { OPERATOR_TOKEN: token });
  expect(await run([navs, "--code", "F"])).toEqual({ code: 1, output: expect.stringMatching(/Give --name/) });
  expect(await run([navs, "--code", "F", "--name", "A fund"])).toEqual({
    code: 0,
    output: "3 added, 0 changed, 0 unchanged\n",
  });
  expect((await run([navs, "--code", "F"], "x".repeat(40))).output).toMatch(
    /not started with this OPERATOR_TOKEN/,
  );
  await run([saved("list.csv", "コード,銘柄名\n9432,ＮＴＴ"), "--listings"]);
  const { output } = await run([
    saved("ntt.csv", "Date,Close\n2027-01-06,\n2027-01-07,155"),
    "--code",
    "9432",
  ]);
  expect(output).toContain("Skipped line 2: 2027-01-06 has no price");
  expect(await server.codesOf("sort=price")).toEqual(["9432", "F"]);
});
