import { bundleFunctions } from "./lib/bundle-functions";
import { runMain } from "./lib/processes";

runMain(() => bundleFunctions("functions/src/index.ts", "functions"));
