import "@expo/metro-runtime";
import "@/styles/unistyles";

import { Platform } from "react-native";

import { registerApp } from "@/root/register-app";

import { APP_ENDPOINTS } from "./app-endpoints";
import { hideInactiveScreens } from "./browser/hide-inactive-screens";

import "./browser/idle-callback-polyfill";

import { createDevServices } from "./create-dev-services";
import { DevShell } from "./panel/dev-shell";

if (Platform.OS === "web") hideInactiveScreens();
// `?headless` mounts no UI, as when the system launches the app for its background task.
const isHeadless = globalThis.location?.search === "?headless";
registerApp(createDevServices(APP_ENDPOINTS), isHeadless ? () => null : DevShell);
