// An install from a git URL runs only `prepare`, so the build has to happen here. But npm also runs it
// after every install in a checkout, where nobody wants to wait for a build. INIT_CWD tells the two apart.
import { execSync } from "node:child_process";
import { realpathSync } from "node:fs";
import { sep } from "node:path";

const askedFromInside = (realpathSync(process.env.INIT_CWD ?? ".") + sep).startsWith(process.cwd() + sep);

if (!askedFromInside) execSync("npm run --silent build", { stdio: "inherit" });
