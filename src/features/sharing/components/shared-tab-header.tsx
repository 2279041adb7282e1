import type { ReactNode } from "react";

export function SharedTabHeader(): ReactNode {
  return null;
}
