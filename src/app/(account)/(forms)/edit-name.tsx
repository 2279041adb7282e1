export { EditNameScreen as default } from "@/features/settings/screens/edit-name-screen";
