import { type ReactElement, useMemo } from "react";

import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/form/choice-fields";
import { FormScreen } from "@/components/form/form-screen";
import { EmailField } from "@/components/form/text-fields";
import { UnavailableScreen } from "@/components/layout/screen-states";
import { Banner } from "@/components/ui/banner";
import { Disclosure } from "@/components/ui/disclosure";
import { Pill, PillRow } from "@/components/ui/pills";
import { Section } from "@/components/ui/section";
import { Column } from "@/components/ui/stack";
import {
  useAccount,
  useAccountState,
  useObligationItem,
  useSyncStatus,
} from "@/data/hooks/use-account";
import type { Obligation } from "@/domain/schemas/obligation";
import { SHARE_ROLES } from "@/domain/schemas/share";
import {
  listObligationShares,
  listOtherShareableObligations,
  listSuggestedEmails,
} from "@/domain/sharing/shares";
import { MissingRecordScreen } from "@/features/missing-record/screens/missing-record-screen";
import { ObligationPicker } from "@/features/sharing/components/obligation-picker";
import { ShareRow } from "@/features/sharing/components/share-row";
import { useInviteForm } from "@/features/sharing/hooks/use-invite-form";

const SUGGESTION_COUNT = 5;

function ShareForm({ obligation }: { obligation: Obligation }): ReactElement {
  const { t } = useTranslation("sharing");
  const { id, ownerId, name } = obligation;
  const allShares = useAccountState((state) => state.shares);
  const items = useAccountState((state) => state.items);
  const isOffline = useSyncStatus() === "offline";
  const form = useInviteForm(id);
  const { control } = form;
  const [email, role, otherIds] = useWatch({ control, name: ["email", "role", "otherIds"] });

  const shares = listObligationShares(allShares, id);
  const otherObligations = useMemo(
    () => listOtherShareableObligations(items, obligation),
    [items, obligation],
  );
  const typedEmail = email.trim().toLowerCase();
  const suggestedEmails = listSuggestedEmails(allShares, ownerId, id)
    .filter((suggestion) => suggestion !== typedEmail && suggestion.includes(typedEmail))
    .slice(0, SUGGESTION_COUNT);

  return (
    <FormScreen
      eyebrow={t("share.title")}
      title={name}
      form={form}
      submitLabel={t("share.submit")}
      preview={
        otherIds.length > 0
          ? t("share.previewMany", { name, otherCount: otherIds.length })
          : t("share.preview")
      }
    >
      {isOffline && !form.saveError && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t("errors.offline")} />
      )}
      <EmailField
        control={control}
        name="email"
        label={t("share.email")}
        placeholder={t("share.emailPlaceholder")}
        autoComplete="off"
      >
        {suggestedEmails.length > 0 && (
          <PillRow aria-label={t("share.suggestions")}>
            {suggestedEmails.map((suggestion) => (
              <Pill
                key={suggestion}
                icon="person-outline"
                label={suggestion}
                onPress={() => form.setValue("email", suggestion, { shouldValidate: true })}
              />
            ))}
          </PillRow>
        )}
      </EmailField>
      <ChoiceField
        control={control}
        name="role"
        label={t("share.role")}
        hint={t(`share.roleHints.${role}`)}
        options={SHARE_ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
      />
      {otherObligations.length > 0 && (
        <Column gap="none">
          <Disclosure
            label={t("share.others")}
            isExpansionRequired={!!form.formState.errors.otherIds}
          >
            <ObligationPicker control={control} obligations={otherObligations} />
          </Disclosure>
        </Column>
      )}
      {shares.length > 0 && (
        <Section title={t("section.title")}>
          {shares.map((share) => (
            <ShareRow key={share.id} share={share} obligation={obligation} />
          ))}
        </Section>
      )}
    </FormScreen>
  );
}

export function ShareScreen({ obligationId }: { obligationId: string | undefined }): ReactElement {
  const { userId } = useAccount();
  const obligation = useObligationItem(obligationId)?.obligation;
  if (!obligation) return <MissingRecordScreen />;
  if (obligation.ownerId !== userId) return <UnavailableScreen reason="unknownLink" />;
  return <ShareForm key={obligation.id} obligation={obligation} />;
}
