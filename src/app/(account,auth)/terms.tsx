export { TermsScreen as default } from "@/features/help/screens/terms-screen";
