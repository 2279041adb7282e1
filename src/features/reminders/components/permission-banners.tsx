import type { ReactNode } from "react";

export function PermissionBanners(): ReactNode {
  return null;
}
