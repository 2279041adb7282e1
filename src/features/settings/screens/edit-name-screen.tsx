import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";
import { z } from "zod";

import { showToast } from "@/components/feedback/overlays";
import { FormScreen } from "@/components/form/form-screen";
import { TextField } from "@/components/form/text-fields";
import { useAppForm } from "@/components/form/use-app-form";
import { updatePreferences } from "@/data/commands/update-preferences";
import { useAccount } from "@/data/hooks/use-account";
import { nameField } from "@/lib/form-fields";
import { closeScreen } from "@/lib/navigation";

const schema = z.object({ displayName: nameField });

export function EditNameScreen(): ReactElement {
  const { t } = useTranslation(["settings", "auth"]);
  const { store } = useAccount();
  const form = useAppForm({
    schema,
    defaultValues: { displayName: store.getState().profile.displayName },
    async save(values) {
      await updatePreferences(store, values);
      showToast(t("profile.saved"));
      return closeScreen;
    },
  });

  return (
    <FormScreen title={t("profile.title")} form={form}>
      <TextField
        control={form.control}
        name="displayName"
        label={t("auth:fields.name")}
        hint={t("profile.hint")}
        autoComplete="given-name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
