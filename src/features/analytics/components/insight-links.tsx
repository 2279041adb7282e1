import type { ReactNode } from "react";

export function InsightLinks(): ReactNode {
  return null;
}
