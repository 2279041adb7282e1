import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Column } from "@/components/ui/stack";

/** A heading with its text. It is focusable, so that a keyboard can scroll a screen of only text. */
export function TextSection({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <Column gap="xs" tabIndex={0}>
      <AppText variant="heading" role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText color="muted">{body}</AppText>
    </Column>
  );
}
