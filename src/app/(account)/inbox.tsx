export { InboxScreen as default } from "@/features/inbox/screens/inbox-screen";
