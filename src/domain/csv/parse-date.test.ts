import { describe, expect, it } from "vitest";

import { inferDateOrder, parseDate } from "./parse-date";

const today = "2027-01-07";

describe("parseDate", () => {
  it.each([
    "2027-01-15",
    "2027/1/15",
    "2027.01.15",
    "20270115",
    "1/15/27",
    "15/01/2027",
    "15.1.2027",
    "Jan 15, 2027",
    "Jan. 15th 2027",
    "15-Jan-27",
    "Friday, January 15, 2027",
    "Enero 15, 2027",
    "ika-15 ng Enero, 2027",
    "2027-01-15 00:00:00",
    "2027-01-15T23:30:00+08:00",
    "2027-01-14T16:00:00.000Z",
    "1/15/2027 12:00\u202FAM",
    "46402",
  ])("reads %s", (text) => {
    expect(parseDate(text, { today })).toEqual({ ok: true, date: "2027-01-15" });
  });

  it.each([
    ["2027-02-29", "invalid_date"],
    ["2027-13-01T00:00:00Z", "invalid_date"],
    ["13/13/2027", "invalid_date"],
    ["January 2027", "invalid_date"],
    ["sa sweldo", "invalid_date"],
    ["Jan 15-20", "invalid_date"],
    ["Jan 15 & 30", "invalid_date"],
    ["5th, 25th", "invalid_date"],
    ["3/4", "ambiguous_date"],
    ["1989-12-31", "date_out_of_range"],
    ["2101-01-01", "date_out_of_range"],
    ["03/04/2027", "ambiguous_date"],
  ])("refuses %s with %s", (text, code) => {
    expect(parseDate(text, { today })).toEqual({ ok: false, code });
  });

  it.each([
    ["03/04/2027", "day-first", "2027-04-03"],
    ["03/04/2027", "month-first", "2027-03-04"],
    ["03/25/2027", "day-first", "2027-03-25"],
    ["03/03/2027", undefined, "2027-03-03"],
    ["31/12/2100", undefined, "2100-12-31"],
  ])("reads %s with order %s as %s", (text, dateOrder, date) => {
    expect(parseDate(text, { today, dateOrder })).toEqual({ ok: true, date });
  });

  it.each([
    ["15-Jan", undefined, "2027-01-15"],
    ["Ene 12", undefined, "2027-01-12"],
    ["Dis. 28", undefined, "2026-12-28"],
    ["6/30", undefined, "2027-06-30"],
    ["28-Dec", "next", "2027-12-28"],
    ["Jan 7", "next", "2027-01-07"],
    ["15/1", "previous", "2026-01-15"],
    ["Feb 29", undefined, "2028-02-29"],
  ])("reads %s with the year rule %s as %s", (text, yearRule, date) => {
    expect(parseDate(text, { today, yearRule })).toEqual({ ok: true, date, isYearInferred: true });
  });
});

describe("inferDateOrder", () => {
  it.each([
    [["03/04/2027", "18/02/2027"], "day-first"],
    [["03/04/2027", "Thu 2/18/27"], "month-first"],
    [["3/4", "18/2"], "day-first"],
    [["18/02/2027", "02/18/2027"], undefined],
    [["03/04/2027", "2027-02-18", "45/02/2027", "Feb 18, 2027"], undefined],
  ])("infers from %j the order %s", (texts, expected) => {
    expect(inferDateOrder(texts, today)).toBe(expected);
  });
});
