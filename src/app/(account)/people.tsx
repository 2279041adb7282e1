export { PeopleScreen as default } from "@/features/counterparties/screens/people-screen";
