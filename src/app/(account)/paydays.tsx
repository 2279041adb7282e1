export { PaydaysScreen as default } from "@/features/budget/screens/paydays-screen";
