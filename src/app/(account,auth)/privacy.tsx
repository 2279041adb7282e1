export { PrivacyScreen as default } from "@/features/help/screens/privacy-screen";
