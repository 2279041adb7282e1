import type { Obligation } from "@/domain/schemas/obligation";
import { i18n } from "@/lib/i18n";

/** Returns the name that `userId` sees for `personId`, the obligation's owner or one of its members. */
export function describePerson(
  { memberNames }: Obligation,
  personId: string,
  userId: string,
): string {
  if (personId === userId) return i18n.t("sharing:section.you");
  return memberNames?.[personId] || i18n.t("sharing:section.unnamed");
}
