export { HelpScreen as default } from "@/features/help/screens/help-screen";
