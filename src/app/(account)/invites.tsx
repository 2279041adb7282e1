export { InvitesScreen as default } from "@/features/sharing/screens/invites-screen";
