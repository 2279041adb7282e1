import { z } from "zod";

import { LIMITS } from "@/domain/limits";
import {
  calendarDateSchema,
  idSchema,
  localDateTimeSchema,
  timeOfDaySchema,
} from "@/domain/schemas/fields";

const VALUES_BY_PATTERN = new Map(
  [
    [idSchema, ["", "a b", "a".repeat(LIMITS.idLength), "a".repeat(LIMITS.idLength + 1)]],
    [calendarDateSchema, [LIMITS.firstDate, LIMITS.lastDate, "1989-12-31", "2101-01-01"]],
    [timeOfDaySchema, ["00:00", "23:59", "24:00", "09:60", "9:00", "09:00:00"]],
    [
      localDateTimeSchema,
      [
        `${LIMITS.firstDate}T00:00`,
        `${LIMITS.lastDate}T23:59`,
        "1989-12-31T23:59",
        "2027-02-29T09:00",
        "2027-01-07T24:00",
        "2027-01-07 09:00",
        "2027-01-07T09:00Z",
      ],
    ],
  ].map(([schema, values]) => [z.toJSONSchema(schema).pattern, values]),
);

/** Returns `length` code points, which take from one to four bytes each in UTF-8. */
export function buildUnicodeText(length) {
  return Array.from({ length }, (_, index) => ["🐦", "ñ", "₱", "\n", "💸"][index % 5]).join("");
}

function listStringValues({ enum: options, pattern, maxLength }) {
  if (options) return [...options, "unknown"];
  if (pattern) return VALUES_BY_PATTERN.get(pattern);
  const longestTexts = [buildUnicodeText(maxLength), "🐦".repeat(maxLength)];
  return ["", "a", ...longestTexts, "a".repeat(maxLength + 1), ["a"]];
}

function listTypedValues(jsonSchema, validValue) {
  const { type, exclusiveMinimum, minimum = exclusiveMinimum, maximum, maxItems } = jsonSchema;
  switch (type) {
    case "string":
      return listStringValues(jsonSchema);
    case "integer":
    case "number":
      return [minimum - 1, minimum, 1.000001, maximum, maximum + 1, "1"];
    case "boolean":
      return [!validValue, "true"];
    case "array":
      return [0, maxItems, maxItems + 1]
        .map((length) => Array(length).fill(validValue[0]))
        .concat("text");
    case "object":
      return listFieldChanges(jsonSchema, validValue)
        .map((changes) => ({ ...validValue, ...changes }))
        .concat("text");
    default:
      throw new Error(`No boundary values are defined for type ${type}`);
  }
}

/**
 * Returns one-field changes to `validRecord`: each field absent, null, of a wrong type, and on both
 * sides of each bound that `jsonSchema` declares.
 */
export function listFieldChanges({ properties }, validRecord) {
  return Object.entries(properties)
    .flatMap(([field, jsonSchema]) =>
      [undefined, null, ...listTypedValues(jsonSchema, validRecord[field])].map((value) => ({
        [field]: value,
      })),
    )
    .concat({ unknownField: true });
}
