export { ObligationListScreen as default } from "@/features/obligations/screens/obligation-list-screen";
