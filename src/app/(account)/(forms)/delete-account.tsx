export { DeleteAccountScreen as default } from "@/features/settings/screens/delete-account-screen";
