export { PaymentHistoryScreen as default } from "@/features/analytics/screens/payment-history-screen";
