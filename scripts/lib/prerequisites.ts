import which from "which";

import { findChromium } from "./chromium";

const PREREQUISITES = {
  node: {
    description: `Node 24.12 or later (found ${process.versions.node})`,
    isInstalled: () => process.versions.node.localeCompare("24.12.0", "en", { numeric: true }) >= 0,
  },
  firebase: {
    description: "the Firebase CLI (`firebase` on PATH)",
    isInstalled: () => which.sync("firebase", { nothrow: true }) !== null,
  },
  java: {
    description: "Java, which runs the Firestore emulator (`java` on PATH)",
    isInstalled: () => which.sync("java", { nothrow: true }) !== null,
  },
  chromium: {
    description: "Chromium (`chromium` on PATH, or CHROMIUM_PATH)",
    isInstalled: () => findChromium() !== undefined,
  },
};

/** Exits with status 1 and lists each of `names` that is not installed. */
export function requirePrerequisites(names: (keyof typeof PREREQUISITES)[]): void {
  const missing = names.map((name) => PREREQUISITES[name]).filter((entry) => !entry.isInstalled());
  for (const { description } of missing) console.error(`Missing prerequisite: ${description}`);
  if (missing.length > 0) process.exit(1);
}
