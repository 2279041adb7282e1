export { PinSettingsScreen as default } from "@/features/pin-lock/screens/pin-settings-screen";
