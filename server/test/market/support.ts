import { onTestFinished } from "vitest";
import { startTestServer } from "../support/server";

/** A server for one test. Its clock stands at 10:00 on Friday 8 January 2027 unless told otherwise. */
export async function marketServer(options = {}) {
  const server = await startTestServer(options);
  onTestFinished(() => server.stop());
  return {
    ...server,
    addShare: (code, closes = {}, terms = {}) =>
      server.addInstrument(code, { class: "jp_stock", ...terms }, closes),
    tick: (code, price, prevClose?) => server.operator.post("/practice/prices", { code, price, prevClose }),
    codesOf: async (query) =>
      (await server.visitor.get(`/instruments?${query}`)).items.map(({ code }) => code),
    chartOf: (code, range) => server.visitor.get(`/instruments/${code}/prices?range=${range}`),
  };
}
