import "@expo/metro-runtime";
import "@/styles/unistyles";

import { enableScreens } from "react-native-screens";

import { registerApp } from "@/root/register-app";

import { APP_ENDPOINTS } from "./app-endpoints";
import { createDevServices } from "./create-dev-services";
import { DevShell } from "./panel/dev-shell";

// Off by default in a browser, where an inactive tab would otherwise stay displayed behind the active one.
enableScreens();
// `?headless` mounts no UI, as when the system launches the app for its background task.
const isHeadless = globalThis.location?.search === "?headless";
registerApp(createDevServices(APP_ENDPOINTS), isHeadless ? () => null : DevShell);
