import { type ReactElement, useState } from "react";

import { useTranslation } from "react-i18next";

import { DateTimeBox } from "@/components/form/date-time-field";
import { Field } from "@/components/form/field";
import { Column, Row } from "@/components/ui/stack";
import { SwitchRow } from "@/components/ui/switch-row";
import type { Preferences } from "@/domain/schemas/user-profile";

const DEFAULT_QUIET_HOURS = { start: "22:00", end: "07:00" };
const LABEL_KEYS = { start: "quietStart", end: "quietEnd" } as const;
type Boundary = keyof typeof LABEL_KEYS;

interface QuietHoursSettingProps {
  value: Preferences["quietHours"];
  onChange: (value: Preferences["quietHours"]) => void;
}

export function QuietHoursSetting({ value, onChange }: QuietHoursSettingProps): ReactElement {
  const { t } = useTranslation("reminders", { keyPrefix: "settings" });
  const [invalidBoundary, setInvalidBoundary] = useState<Boundary>();
  const changeBoundary = (boundary: Boundary, time: string): void => {
    if (!value || !time) return;
    const quietHours = { ...value, [boundary]: time };
    const isValid = quietHours.start !== quietHours.end;
    setInvalidBoundary(isValid ? undefined : boundary);
    if (isValid) onChange(quietHours);
  };

  return (
    <Column gap="md">
      <SwitchRow
        icon="moon-outline"
        title={t("quietHours")}
        subtitle={t("quietHoursHint")}
        value={value !== undefined}
        onChange={(isEnabled) => onChange(isEnabled ? DEFAULT_QUIET_HOURS : undefined)}
      />
      {value && (
        <Row gap="md" align="flex-start">
          {(["start", "end"] as const).map((boundary) => (
            <Column key={boundary} isFlexible>
              <Field
                label={t(LABEL_KEYS[boundary])}
                error={boundary === invalidBoundary ? t("quietHoursEqual") : undefined}
              >
                <DateTimeBox
                  mode="time"
                  label={t(LABEL_KEYS[boundary])}
                  value={value[boundary]}
                  onChange={(time) => changeBoundary(boundary, time)}
                />
              </Field>
            </Column>
          ))}
        </Row>
      )}
    </Column>
  );
}
