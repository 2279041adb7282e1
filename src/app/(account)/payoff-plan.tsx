export { PayoffPlanScreen as default } from "@/features/payoff/screens/payoff-plan-screen";
