import type { IconName } from "@/components/ui/icon";
import type { Category, Obligation, TemplateId } from "@/domain/schemas/obligation";
import type { DisplayStatus } from "@/lib/describe-obligation";
import type { ColorName, Tone } from "@/styles/themes";

export const CATEGORY_ICONS: Record<Category, IconName> = {
  personal_loan: "people-outline",
  loan: "cash-outline",
  credit_card: "card-outline",
  utility: "bulb-outline",
  subscription: "repeat-outline",
  installment: "layers-outline",
  other: "receipt-outline",
};

export const TEMPLATE_ICONS: Record<TemplateId, IconName> = {
  electricity: "flash-outline",
  water: "water-outline",
  internet: "wifi-outline",
  rent: "home-outline",
  tuition: "school-outline",
  insurance: "shield-checkmark-outline",
  subscription: "repeat-outline",
  credit_card: "card-outline",
  hulugan: "phone-portrait-outline",
  government_loan: "business-outline",
  five_six: "today-outline",
  sangla: "diamond-outline",
  paluwagan: "pie-chart-outline",
  utang: "people-outline",
  pautang: "hand-left-outline",
};

export const STATUS_APPEARANCE: Record<DisplayStatus, { color: ColorName; tone: Tone }> = {
  active: { color: "info", tone: "accent" },
  due_soon: { color: "warning", tone: "warning" },
  overdue: { color: "danger", tone: "danger" },
  paid: { color: "success", tone: "success" },
  archived: { color: "muted", tone: "accent" },
};

export function getObligationIcon({
  templateId,
  category,
}: Pick<Obligation, "templateId" | "category">): IconName {
  return templateId ? TEMPLATE_ICONS[templateId] : CATEGORY_ICONS[category];
}
