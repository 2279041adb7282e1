import { type ReactElement, useMemo, useState } from "react";

import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Field } from "@/components/form/field";
import { SearchBox } from "@/components/form/search-box";
import { getObligationIcon } from "@/components/obligations/obligation-appearance";
import { Button } from "@/components/ui/button";
import { Pill, PillRow } from "@/components/ui/pills";
import type { Obligation } from "@/domain/schemas/obligation";
import { createTextMatcher, normalizeText } from "@/domain/search-text";
import { MAXIMUM_REQUEST_SIZE } from "@/domain/sharing/contracts";
import type { InviteForm } from "@/features/sharing/hooks/use-invite-form";

/** A longer list gets a search box. */
const UNFILTERED_COUNT = 12;

interface ObligationPickerProps {
  control: InviteForm["control"];
  obligations: readonly Obligation[];
}

/** Selects the further obligations that one invite shares. */
export function ObligationPicker({ control, obligations }: ObligationPickerProps): ReactElement {
  const { t } = useTranslation("sharing");
  const {
    field: { value: selectedIds, onChange },
    fieldState,
  } = useController({ control, name: "otherIds" });
  const [query, setQuery] = useState("");
  const matches = useMemo(() => {
    const isMatch = createTextMatcher(query);
    return obligations
      .filter(({ name }) => isMatch(normalizeText(name)))
      .slice(0, MAXIMUM_REQUEST_SIZE - 1);
  }, [obligations, query]);
  const unselectedIds = matches.map(({ id }) => id).filter((id) => !selectedIds.includes(id));

  return (
    <Field
      label={t("share.selected", { selectedCount: selectedIds.length })}
      hint={matches.length === 0 ? t("share.noMatches") : undefined}
      error={fieldState.error?.message}
    >
      {obligations.length > UNFILTERED_COUNT && (
        <SearchBox label={t("share.search")} onQueryChange={setQuery} />
      )}
      <PillRow aria-label={t("share.others")}>
        {matches.map((obligation) => {
          const { id, name } = obligation;
          const isSelected = selectedIds.includes(id);
          return (
            <Pill
              key={id}
              role="checkbox"
              label={name}
              icon={isSelected ? "checkmark" : getObligationIcon(obligation)}
              isSelected={isSelected}
              onPress={() =>
                onChange(
                  isSelected ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
                )
              }
            />
          );
        })}
        {matches.length > 1 && (
          <Button
            variant="link"
            label={t(unselectedIds.length > 0 ? "share.selectAll" : "share.selectNone")}
            onPress={() =>
              onChange(unselectedIds.length > 0 ? selectedIds.concat(unselectedIds) : [])
            }
          />
        )}
      </PillRow>
    </Field>
  );
}
