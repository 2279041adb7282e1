import { globSync, readFileSync } from "node:fs";

import { AccessibilityInfo, AppState } from "react-native";

import { File, Paths } from "expo-file-system";
import { router } from "expo-router";

import { act, cleanup, fireEvent, screen } from "@testing-library/react-native";

import { SIGNED_OUT_ROUTES, listAccountRoutes } from "../support/routes";
import { pendingNotifications, pickDocument } from "./support/device-state";
import {
  RECEIPT,
  loadEntry,
  openRoute,
  owner,
  pressButton,
  renderApp,
  storeSampleHousehold,
} from "./support/launch-app";
import { pickDateTime } from "./support/pick-date-time";

// The entry runs once per process, so these tests share one launch and end with its sign-out.
const ACCOUNT_ROUTES = listAccountRoutes(owner.userId);
/** Gorhom's sheet passes Reanimated a web-only argument, and the test renderer has no node handles. */
const SHEET_WARNING_PATTERN = /Dependencies should only be used on the web|scrollable node handle/;
const consoleError = jest.spyOn(console, "error");
const consoleWarning = jest.spyOn(console, "warn").mockImplementation();

function expectTimeoutWarning() {
  expect(consoleWarning.mock.calls.splice(0).map(String)).toEqual([
    expect.stringContaining("timeoutMs"),
  ]);
}

async function expectRoute({ href, heading, text }) {
  await openRoute(href);
  const listText = (elements) => elements.map(({ children }) => children.join(""));
  expect(listText(screen.getAllByRole("heading"))).toContain(heading);
  expect(listText(screen.getAllByText(/./)).join(" | ")).toContain(text);
}

beforeAll(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 10) });
  await storeSampleHousehold();
  loadEntry();
}, 600_000);

afterEach(() => {
  expect(consoleError.mock.calls.splice(0).map(String)).toEqual([]);
  const warnings = consoleWarning.mock.calls.splice(0).map(String);
  expect(warnings.filter((text) => !SHEET_WARNING_PATTERN.test(text))).toEqual([]);
});

afterAll(cleanup);

it("has a case for every route file", () => {
  const paths = [...ACCOUNT_ROUTES, ...SIGNED_OUT_ROUTES].map(({ href }) => href.split("?")[0]);
  const patterns = globSync("**/[!_]*.tsx", { cwd: "src/app" }).map((file) =>
    file
      .replace(/\([\w,]+\)\/|(index)?\.tsx$/g, "")
      .replace(/\[\w+\]/g, "[^/]+")
      .replace("+not-found", "unknown-link"),
  );
  expect(patterns).toContain("debt/[^/]+");
  expect(patterns.filter((pattern) => !paths.some((path) => path.match(`^/${pattern}$`)))).toEqual(
    [],
  );
});

it("schedules alerts in a background launch, without a UI", async () => {
  // An import would load the task manager before the entry, which it reports as a late definition.
  const [, runTask] = jest.requireMock("expo-task-manager").defineTask.mock.lastCall;
  const [result] = await Promise.all([runTask(), jest.advanceTimersByTimeAsync(29_000)]);
  expect(result).toBe(jest.requireActual("expo-background-task").BackgroundTaskResult.Success);
  expect([...pendingNotifications.values()].map(({ content }) => content.title)).toContain("Water");
  // The push queue's request hangs.
  expectTimeoutWarning();
});

describe("signed in, with the backend unreachable", () => {
  beforeAll(renderApp, 600_000);
  afterEach(async () => {
    while (router.canGoBack()) await act(() => router.back());
  });

  it.each(ACCOUNT_ROUTES)("renders $href", expectRoute);

  it("records a payment on a date from the native picker", async () => {
    await openRoute(`/debt/${owner.userId}-utang`);
    await pressButton("Record payment");
    await fireEvent.changeText(screen.getByLabelText("Amount"), "1,234.50");
    expect(await pickDateTime("Date", new Date(2027, 0, 5, 12))).toEqual({
      value: new Date(2027, 0, 7, 12).getTime(),
      maximumDate: new Date(2027, 0, 7, 23, 59).getTime(),
    });
    await pressButton("Save");

    expect(screen.getByTestId("remaining-amount")).toHaveTextContent("₱8,765.50");
    expect(screen.getAllByTestId("history-row")[0]).toHaveTextContent(/₱1,234\.50.*Jan 5/);
  });

  it("shows a stored receipt in the zoomable viewer", async () => {
    await openRoute(`/receipt?obligationId=${RECEIPT.obligationId}&paymentId=${RECEIPT.paymentId}`);
    await pressButton("Zoom in");
    const [{ uri }] = screen.getByLabelText("Photo of the receipt").props.source;
    expect(uri).toMatch(/^file:.*\/receipt\.jpg$/);
  });

  it("sets a time with the native picker", async () => {
    await openRoute("/reminder-settings");
    const { value } = await pickDateTime("Default time", new Date(2020, 0, 15, 18, 30));
    expect(new Date(value).getHours()).toBe(9);
    expect(screen.getByRole("button", { name: "Default time" })).toHaveTextContent(/6:30 PM/);
  });

  it("schedules alerts with the system, and cancels them on payoff", async () => {
    const obligationId = `${owner.userId}-hulugan`;
    const listTriggers = () =>
      [...pendingNotifications.values()]
        .filter(({ identifier }) => identifier.startsWith(obligationId))
        .map(({ trigger }) => trigger);
    expect(listTriggers()).toContainEqual({
      type: "date",
      timestamp: new Date(2027, 0, 8, 9).getTime(),
      channelId: "reminders",
    });

    await openRoute(`/debt/${obligationId}`);
    await pressButton("Mark paid");
    await pressButton("Mark paid");
    expect(screen.getByText("Phone hulugan is fully paid.")).toBeOnTheScreen();
    expect(listTriggers()).toEqual([]);
  });

  it("imports a file from the document picker, and deletes its copy", async () => {
    const file = new File(Paths.cache, "clean.csv");
    await file.write(readFileSync("tests/fixtures/import/clean.csv", "utf8"));
    pickDocument.mockResolvedValueOnce({ assets: [{ name: file.name, uri: file.uri }] });
    await openRoute("/import-export");
    await pressButton(/Choose a CSV file/);
    expect(screen.getByText("Loan from Tita Niña")).toBeOnTheScreen();

    await pressButton("Import 3");
    expect(screen.getByText("3 added")).toBeOnTheScreen();
    expect(file.exists).toBe(false);
  });

  it("locks with a PIN from the keychain after a minute in the background", async () => {
    const enterPin = async () => {
      for (const digit of "2580") await pressButton(digit);
    };
    const emitAppState = (state) =>
      act(() =>
        AppState.addEventListener.mock.calls.forEach(([, listener], index) => {
          const { remove } = AppState.addEventListener.mock.results[index].value;
          if (remove.mock.calls.length === 0) listener(state);
        }),
      );
    await openRoute("/pin-entry?action=set");
    await enterPin();
    await enterPin();
    await openRoute("/");

    await emitAppState("background");
    jest.setSystemTime(Date.now() + 60_000);
    await emitAppState("active");
    expect(screen.queryByText("Next dues")).toBeNull();
    await enterPin();
    expect(screen.getByText("Next dues")).toBeOnTheScreen();
  });

  it("gives a native switch its name, and announces a field's error", async () => {
    await openRoute("/settings");
    expect(screen.getByLabelText("Haptics").props.accessibilityLabel).toBe("Haptics");

    await openRoute(`/add-charge?obligationId=${owner.userId}-utang`);
    await pressButton("Save");
    const [message] = screen.getByRole("alert").children;
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(message);
  });
});

describe("signed out", () => {
  beforeAll(async () => {
    await openRoute("/settings");
    await pressButton(/Sign out/);
    await pressButton("Sign out");
    // The request that unregisters the device hangs until its timeout.
    await act(() => jest.advanceTimersByTimeAsync(5_000));
    expectTimeoutWarning();
  });

  it.each(SIGNED_OUT_ROUTES)("renders $href", expectRoute);
});
