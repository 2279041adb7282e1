export { PayoutScreen as default } from "@/features/earn/screens/payout-screen";
