import { describe, expect, it } from "vitest";

import { LIMITS } from "@/domain/limits";

import { compileForBatch } from "./compile-schema";
import { idSchema, localDateTimeSchema } from "./fields";

describe.each([1, 1_000])("the schema for a valueCount of %i", (valueCount) => {
  it.each([
    ["a_B-9", true],
    ["a".repeat(LIMITS.idLength), true],
    ["a".repeat(LIMITS.idLength + 1), false],
    ["", false],
    ["a/b", false],
    ["a\n", false],
    ["ñ", false],
  ])("validates the id %j", (id, expected) => {
    expect(compileForBatch(idSchema, valueCount).safeParse(id).success).toBe(expected);
  });

  it.each([
    [`${LIMITS.firstDate}T00:00`, true],
    [`${LIMITS.lastDate}T23:59`, true],
    ["2028-02-29T09:00", true],
    ["2027-02-29T09:00", false],
    ["1989-12-31T23:59", false],
    ["2101-01-01T00:00", false],
    ["2027-01-07T09:00Z", false],
  ])("validates the local time %j", (dateTime, expected) => {
    const schema = compileForBatch(localDateTimeSchema, valueCount);
    expect(schema.safeParse(dateTime).success).toBe(expected);
  });
});
