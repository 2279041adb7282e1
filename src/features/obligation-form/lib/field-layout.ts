import { OBLIGATION_TYPES, type ObligationType } from "@/domain/schemas/obligation";

/** The types that use each field, in display order. */
const FIELD_TYPES = {
  payee: OBLIGATION_TYPES,
  name: OBLIGATION_TYPES,
  type: OBLIGATION_TYPES,
  principal: ["one_time", "installment", "monthly_interest"],
  amount: OBLIGATION_TYPES,
  installmentCount: ["installment"],
  priorInstallmentCount: ["installment"],
  interestRate: ["monthly_interest"],
  interestBasis: ["monthly_interest"],
  scheduledPayment: ["monthly_interest"],
  frequency: ["recurring", "installment"],
  due: OBLIGATION_TYPES,
  endDate: ["recurring", "monthly_interest"],
  balanceType: OBLIGATION_TYPES,
  category: OBLIGATION_TYPES,
  notes: OBLIGATION_TYPES,
} satisfies Record<string, readonly ObligationType[]>;

export type FieldId = keyof typeof FIELD_TYPES;

const REQUIRED_FIELDS: readonly FieldId[] = [
  "name",
  "amount",
  "installmentCount",
  "interestRate",
  "due",
];

export interface FieldLayout {
  primaryFields: FieldId[];
  /** The fields under "More options". */
  secondaryFields: FieldId[];
}

export function isFieldUsed(fieldId: FieldId, type: ObligationType): boolean {
  return (FIELD_TYPES[fieldId] as readonly ObligationType[]).includes(type);
}

export function getFieldLayout(
  type: ObligationType,
  promotedFields: readonly FieldId[] = [],
): FieldLayout {
  const fieldIds = (Object.keys(FIELD_TYPES) as FieldId[]).filter((id) => isFieldUsed(id, type));
  const primaryIds = REQUIRED_FIELDS.concat(promotedFields);
  return {
    primaryFields: fieldIds.filter((id) => primaryIds.includes(id)),
    secondaryFields: fieldIds.filter((id) => !primaryIds.includes(id)),
  };
}
