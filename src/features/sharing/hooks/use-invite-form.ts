import { useEffect, useState } from "react";

import { Keyboard } from "react-native";

import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { triggerHaptic } from "@/components/feedback/haptics";
import { showToast } from "@/components/feedback/overlays";
import { type FormSubmission, useAppForm } from "@/components/form/use-app-form";
import { inviteMember } from "@/data/commands/invite-member";
import { useAccount } from "@/data/hooks/use-account";
import { SHARE_ROLES } from "@/domain/schemas/share";
import { MAXIMUM_REQUEST_SIZE } from "@/domain/sharing/contracts";
import { describeSharingError } from "@/features/sharing/lib/describe-sharing-error";
import { emailField } from "@/lib/form-fields";
import { i18n } from "@/lib/i18n";

const schema = z.object({
  email: emailField,
  role: z.enum(SHARE_ROLES),
  otherIds: z.array(z.string()).max(MAXIMUM_REQUEST_SIZE - 1, {
    error: () => i18n.t("sharing:errors.requestSize", { limit: MAXIMUM_REQUEST_SIZE }),
  }),
});

export type InviteForm = UseFormReturn<z.input<typeof schema>, unknown, z.output<typeof schema>> &
  FormSubmission;

/** The invite form. It stays open after a success, emptied for the next person. */
export function useInviteForm(obligationId: string): InviteForm {
  const { t } = useTranslation("sharing");
  const account = useAccount();
  const [requestId, setRequestId] = useState(() => account.services.createId());
  const form: InviteForm = useAppForm({
    schema,
    defaultValues: { email: "", role: "viewer", otherIds: [] },
    describeError: describeSharingError,
    save: async ({ email, role, otherIds }) => {
      // Another device may have deleted a selected obligation, which the picker then no longer shows.
      const { itemsById } = account.store.getState();
      const obligationIds = [obligationId, ...otherIds.filter((id) => itemsById.has(id))];
      await inviteMember(account, { requestId, obligationIds, email, role });
      setRequestId(account.services.createId());
      Keyboard.dismiss();
      triggerHaptic("success");
      showToast(t("share.invited", { email }));
    },
  });

  const {
    reset,
    formState: { isSubmitSuccessful },
  } = form;
  useEffect(() => {
    if (isSubmitSuccessful) reset();
  }, [isSubmitSuccessful, reset]);
  return form;
}
