import type { ReactNode } from "react";

export function DevShell({ children }: { children: ReactNode }): ReactNode {
  return children;
}
