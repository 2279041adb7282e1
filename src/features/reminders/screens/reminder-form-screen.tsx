import { type ReactNode, useEffect, useState } from "react";

import { useAccountState, useObligationItem } from "@/data/hooks/use-account";
import { MissingRecordScreen } from "@/features/missing-record/screens/missing-record-screen";
import { ReminderEditor } from "@/features/reminders/components/reminder-editor";
import { closeScreen } from "@/lib/navigation";

export type ReminderFormParams = {
  obligationId?: string;
  /** Absent for a new reminder. */
  reminderId?: string;
};

export function ReminderFormScreen({ obligationId, reminderId }: ReminderFormParams): ReactNode {
  const reminder = useAccountState((state) => state.reminders.find(({ id }) => id === reminderId));
  const item = useObligationItem(reminderId ? reminder?.obligationId : obligationId);
  const [isDeleted, setIsDeleted] = useState(false);
  // Closing once the editor has unmounted skips its question about unsaved edits.
  useEffect(() => {
    if (isDeleted) closeScreen();
  }, [isDeleted]);

  if (isDeleted) return null;
  if (!item) return <MissingRecordScreen />;
  return <ReminderEditor item={item} reminder={reminder} onDeleted={() => setIsDeleted(true)} />;
}
