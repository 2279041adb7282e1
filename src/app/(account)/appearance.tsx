export { AppearanceScreen as default } from "@/features/settings/screens/appearance-screen";
