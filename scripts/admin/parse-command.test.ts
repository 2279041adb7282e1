import { describe, expect, it } from "vitest";

import { parseCommand } from "./parse-command";

describe("parseCommand", () => {
  it.each([
    ["--help", { kind: "help" }],
    [
      "payouts list --status requested --user u1 --csv",
      {
        kind: "list",
        request: { collection: "payouts", status: "requested", userId: "u1" },
        isCsv: true,
      },
    ],
    [
      "commissions void c1 --reason Duplicate",
      {
        kind: "action",
        request: { action: "commission_voided", targetId: "c1", reason: "Duplicate" },
      },
    ],
  ])("parses `%s`", (commandLine, expected) => {
    expect(parseCommand(commandLine.split(" "))).toEqual(expected);
  });

  it.each([
    ["payouts pay p1", 'Unknown command "payouts pay"'],
    ["payouts sent", "Missing ID."],
    ["payouts sent p1 p2", 'Unexpected argument "p2".'],
    ["payouts reject p1", "Missing --reason."],
    ["payouts sent p1 --reason Late", "This command does not take --reason."],
    ["audit list --status sent", "This command does not take --status."],
    ["payouts list --status held", /--status: .*"requested"/],
    ["payouts list --status requested --status processing", "--status can be given only once."],
    ["payouts list --user ana@example.com", "--user: expected an ID as the lists print it"],
    ["payouts list --json", "Unknown option '--json'"],
  ])("refuses `%s`", (commandLine, expectedMessage) => {
    expect(() => parseCommand(commandLine.split(" "))).toThrow(expectedMessage);
  });
});
