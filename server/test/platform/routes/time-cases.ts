// For the benchmark: times the case of every route on the server at the given URL, and prints the medians as JSON.
import { clientFor } from "../../support/client";
import { CASES, prepareCase } from "./cases";
import { listInstruments, send } from "./scene";

const REPEATS = 3;
// These cases move the clock to fixed days, so they can run only once, and last.
const LAST = ["PUT /holdings/:code/reinvestment", "GET /dividends/:id", "POST /practice/clock"];

const server = clientFor(process.argv[2]);
await listInstruments(server);

const medians = {};
for (const route of [...Object.keys(CASES).filter((each) => !LAST.includes(each)), ...LAST]) {
  const times = [];
  for (let repeat = 0; repeat < (LAST.includes(route) ? 1 : REPEATS); repeat++) {
    const { call, token } = await prepareCase(server, route);
    const start = performance.now();
    const { status, text } = await send(server.url, route, call, token);
    times.push(performance.now() - start);
    if (status >= 400) throw new Error(`${route}: ${status} ${text}`);
  }
  medians[route] = times.sort((first, second) => first - second)[times.length >> 1];
}
console.log(JSON.stringify(medians));
