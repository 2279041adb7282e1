import type { ReactElement } from "react";

import { UnavailableScreen } from "@/components/layout/screen-states";

export default function NotFoundRoute(): ReactElement {
  return <UnavailableScreen reason="unknownLink" />;
}
