import { requirePrerequisites } from "./lib/prerequisites";

requirePrerequisites(["node", "firebase", "java", "chromium"]);
