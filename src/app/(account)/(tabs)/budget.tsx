export { BudgetScreen as default } from "@/features/budget/screens/budget-screen";
