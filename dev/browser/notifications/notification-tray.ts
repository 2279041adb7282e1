import {
  NOTIFICATION_ACTIONS,
  type NotificationRequest,
  type NotificationResponse,
} from "@/services/notifications/notification-scheduler";

import type { SystemState } from "./system-state";

const FRAME_ID = "notification-tray";
/** A new tray ignores presses for this long, since they were aimed at the control that it displaced. */
const INPUT_DELAY_MS = 1_000;
const PAGE_CSS = `
  body:has(#${FRAME_ID}) { display: flex; flex-direction: column }
  #${FRAME_ID} { flex: none; width: 100%; border: 0 }
  #${FRAME_ID} ~ #root { min-height: 0 }`;
const FRAME_CSS = `
  body { margin: 0; background: #23262f }
  main { display: grid; grid-template-columns: 1fr auto; max-width: 560px; margin: auto }
  button { min-height: 44px; padding: 8px 20px; border: 0; background: none; cursor: pointer;
    color: #f3f1ea; font: 13px/18px system-ui, sans-serif; text-align: left; white-space: pre-line }
  main > button:first-child::first-line { font-weight: 700 }
  div { grid-column: 1 / -1; margin-top: -8px }
  div button { color: #9dbbf5; font-weight: 600 }`;

/** `action` is undefined when the notification is dismissed. */
type TrayHandler = (request: NotificationRequest, action?: NotificationResponse["action"]) => void;

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties?: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/**
 * Shows the newest delivered notification in a frame above the app. Like a phone's tray, it is
 * outside the app's document and covers none of its controls.
 */
export function renderTray({ delivered, labels }: SystemState, onPress: TrayHandler): void {
  document.getElementById(FRAME_ID)?.remove();
  const request = delivered.at(-1);
  if (!request || !labels) return;

  const createButton = (textContent: string, action?: NotificationResponse["action"]): Node =>
    createElement("button", { textContent, onclick: () => onPress(request, action) });
  const actionRow = createElement("div");
  if (request.subject.kind === "due")
    actionRow.append(...NOTIFICATION_ACTIONS.map((action) => createButton(labels[action], action)));
  const content = createElement("main");
  content.append(
    createButton(`${request.title}\n${request.body}`, "open"),
    createButton(delivered.length > 1 ? `${labels.dismiss} (${delivered.length})` : labels.dismiss),
    actionRow,
  );

  const frame = createElement("iframe", { id: FRAME_ID, title: "Notifications" });
  frame.append(createElement("style", { textContent: PAGE_CSS }));
  frame.style.pointerEvents = "none";
  setTimeout(() => frame.style.removeProperty("pointer-events"), INPUT_DELAY_MS);
  document.body.prepend(frame);
  frame.contentDocument?.body.append(createElement("style", { textContent: FRAME_CSS }), content);
  frame.height = String(content.offsetHeight);
}
