import { type ReactElement, useState } from "react";

import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { LoadingState } from "@/components/layout/screen-states";
import { useAccountState, useObligationItem, useToday } from "@/data/hooks/use-account";
import { useHistory } from "@/data/hooks/use-history";
import { createEditBaseline } from "@/domain/obligations/edit-baseline";
import { TEMPLATE_IDS } from "@/domain/schemas/obligation";
import { MissingRecordScreen } from "@/features/missing-record/screens/missing-record-screen";
import { ObligationForm } from "@/features/obligation-form/components/obligation-form";
import {
  SelectedTemplate,
  TemplateGrid,
} from "@/features/obligation-form/components/template-picker";
import { useObligationForm } from "@/features/obligation-form/hooks/use-obligation-form";
import { useTemplates } from "@/features/obligation-form/hooks/use-templates";
import { createEditValues } from "@/features/obligation-form/lib/form-values";
import type { EditTarget } from "@/features/obligation-form/lib/predict-outcome";
import { createTemplateValues } from "@/features/obligation-form/lib/templates";

export type ObligationFormParams = { obligationId?: string; templateId?: string; payee?: string };

function AddForm({ templateId, payee = "" }: ObligationFormParams): ReactElement {
  const initialTemplateId = TEMPLATE_IDS.find((id) => id === templateId) ?? null;
  const model = useObligationForm(
    createTemplateValues(initialTemplateId, String(payee), useToday()),
  );
  const applyTemplate = useTemplates(model);
  const [isChoosing, setIsChoosing] = useState(initialTemplateId === null);
  return (
    <ObligationForm model={model} shouldFocus={!isChoosing}>
      {isChoosing ? (
        <TemplateGrid
          onSelect={(selectedId) => {
            if (selectedId !== model.values.templateId) applyTemplate(selectedId);
            setIsChoosing(false);
          }}
        />
      ) : (
        <SelectedTemplate
          templateId={model.values.templateId}
          onChange={() => setIsChoosing(true)}
        />
      )}
    </ObligationForm>
  );
}

function EditForm(target: Omit<EditTarget, "baseline">): ReactElement {
  const today = useToday();
  const [baseline] = useState(() => createEditBaseline(target.obligation, target.rows, today));
  const model = useObligationForm(createEditValues(baseline), { ...target, baseline });
  return <ObligationForm model={model} />;
}

function EditFormLoader({ obligationId }: { obligationId: string }): ReactElement {
  const { t } = useTranslation("obligationForm");
  const item = useObligationItem(obligationId);
  const history = useHistory(obligationId);
  const userId = useAccountState((state) => state.userId);
  if (item?.obligation.ownerId !== userId) return <MissingRecordScreen />;
  if (history.value) return <EditForm {...item} rows={history.value.payments} />;
  return (
    <Screen kind="modal" title={t("editTitle")}>
      <LoadingState error={history.error} />
    </Screen>
  );
}

export function ObligationFormScreen(params: ObligationFormParams): ReactElement {
  const { obligationId } = params;
  return obligationId ? (
    <EditFormLoader key={obligationId} obligationId={obligationId} />
  ) : (
    <AddForm {...params} />
  );
}
