import type { ReactNode } from "react";

import { Keyboard } from "react-native";

import { create } from "zustand";

import type { BirdPose } from "@/components/bird/poses";
import type { Action } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { describeStorageError } from "@/lib/describe-storage-error";
import { logError } from "@/lib/log-error";

import { announceMessage } from "./announcements";
import { triggerHaptic } from "./haptics";

export interface ToastRequest {
  message: string;
  isError?: boolean;
  action?: Action;
  /** Shows the bird in place of the icon. */
  birdPose?: BirdPose;
}

export interface DialogRequest<Value = unknown> {
  title: string;
  message?: string;
  choices: readonly { label: string; value: Value; variant?: "primary" | "secondary" | "danger" }[];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

export interface SheetAction extends Action {
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
}

export interface SheetRequest {
  title: string;
  /** Rendered above `actions`, with the account's context but outside the calling screen. */
  content?: ReactNode;
  /** Leaves vertical drags to `content`, so that only the handle moves the sheet. */
  hasDraggableContent?: boolean;
  /** Choosing one closes the sheet. */
  actions?: readonly SheetAction[];
}

interface OverlayState {
  toast: ToastRequest | null;
  dialog: (DialogRequest & { resolve: (value: unknown) => void }) | null;
  sheet: (SheetRequest & { key: number }) | null;
}

export const useOverlayStore = create<OverlayState>(() => ({
  toast: null,
  dialog: null,
  sheet: null,
}));

let sheetCount = 0;

export function showToast(message: string, options?: Omit<ToastRequest, "message">): void {
  if (options?.isError) triggerHaptic("error");
  announceMessage(message);
  useOverlayStore.setState({ toast: { message, ...options } });
}

/** Reports a rejected commit. Use it as the `catch` handler of a command outside a form. */
export function showSaveError(error: unknown): void {
  logError("Committing a change", error);
  showToast(describeStorageError(error), { isError: true });
}

export function closeToast(): void {
  useOverlayStore.setState({ toast: null });
}

/** Resolves to the value of the chosen button, or to undefined when the dialog is dismissed. */
export function requestChoice<const Value>(
  request: DialogRequest<Value>,
): Promise<Value | undefined> {
  closeDialog();
  Keyboard.dismiss();
  return new Promise((resolve) =>
    useOverlayStore.setState({
      dialog: { ...request, resolve: resolve as (value: unknown) => void },
    }),
  );
}

export async function requestConfirmation({
  confirmLabel,
  isDestructive,
  ...request
}: Omit<DialogRequest, "choices"> & {
  confirmLabel: string;
  isDestructive?: boolean;
}): Promise<boolean> {
  const variant = isDestructive ? "danger" : "primary";
  return (
    (await requestChoice({
      ...request,
      choices: [{ label: confirmLabel, value: true, variant }],
    })) === true
  );
}

export function closeDialog(value?: unknown): void {
  useOverlayStore.getState().dialog?.resolve(value);
  useOverlayStore.setState({ dialog: null });
}

export function showSheet(request: SheetRequest): void {
  Keyboard.dismiss();
  useOverlayStore.setState({ sheet: { ...request, key: sheetCount++ } });
}

export function closeSheet(): void {
  useOverlayStore.setState({ sheet: null });
}
