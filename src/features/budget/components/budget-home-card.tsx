import type { ReactNode } from "react";

export function BudgetHomeCard(): ReactNode {
  return null;
}
