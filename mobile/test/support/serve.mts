// The real server, shared by every test, with its clock stopped on the morning of Friday 8 January 2027.
import { startTestServer } from "../../../server/test/support/server";

const server = await startTestServer();
// Jest can spend minutes compiling without a pause, and would then write to a connection that had timed out.
server.app.server.keepAliveTimeout = 0;
process.once("disconnect", () => void server.stop());
await server.addInstrument(
  "WORLD",
  { name: "World Index", tsumitate: true },
  { "2027-01-06": 30_500, "2027-01-07": 30_834 },
);
process.send(server.url);
