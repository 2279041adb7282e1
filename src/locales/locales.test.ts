import { describe, expect, it } from "vitest";

import * as english from "./en";
import * as filipino from "./fil";

function flattenMessages(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const PLACEHOLDER_PATTERN = /{{.*?}}/g;
const mapPlaceholders = (messages) =>
  Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [
      key,
      [...new Set(text.match(PLACEHOLDER_PATTERN))].sort(),
    ]),
  );
const findKeys = (messages, isMatch) =>
  flattenMessages(messages)
    .filter(isMatch)
    .map(([key]) => key);

describe("locales", () => {
  it("have the same keys and placeholders", () => {
    expect(mapPlaceholders(filipino)).toEqual(mapPlaceholders(english));
  });

  it("have no empty message and no internal term", () => {
    const isInvalid = ([, text]) =>
      text.trim() === "" ||
      /\b(obligations?|ledger|void(ed)?|outbox)\b/i.test(text.replace(PLACEHOLDER_PATTERN, ""));
    expect(findKeys({ english, filipino }, isInvalid)).toEqual([]);
  });

  it("state the count in each Filipino _one form, which also covers 2, 3, 5 and more", () => {
    expect(
      findKeys(filipino, ([key, text]) => key.endsWith("_one") && !text.includes("{{count")),
    ).toEqual([]);
  });
});
