import { create } from "zustand";

import { triggerHaptic } from "@/components/feedback/haptics";
import { requestChoice } from "@/components/feedback/overlays";
import { i18n } from "@/lib/i18n";
import { logError } from "@/lib/log-error";

import { describeBackupError } from "./describe-backup";

type TaskStep = "syncing" | "uploading" | "packing" | "downloading" | "checking" | "restoring";

interface BackupTask {
  kind: "backup" | "export" | "restore";
}

interface TaskState {
  task: BackupTask | null;
  /** Null while the task waits for the user. */
  step: TaskStep | null;
  /** Undefined when the step's length is unknown. */
  fraction?: number;
}

/** Throws once the task is cancelled, which ends it before it shows anything further. */
export type ReportProgress = (step: TaskStep | null, fraction?: number) => void;

const IDLE_STATE: TaskState = { task: null, step: null };

/** The one running task. It continues when the user leaves the screen. */
export const useBackupTask = create<TaskState>(() => IDLE_STATE);

export function cancelBackupTask(): void {
  useBackupTask.setState(IDLE_STATE);
}

/** Runs `operation` unless a task is running, and shows the cause if it fails. */
export async function runBackupTask(
  kind: BackupTask["kind"],
  operation: (reportProgress: ReportProgress) => Promise<void>,
): Promise<void> {
  if (useBackupTask.getState().task) return;
  const task = { kind };
  const isCurrent = (): boolean => useBackupTask.getState().task === task;
  useBackupTask.setState({ task });
  try {
    await operation((step, fraction) => {
      if (!isCurrent()) throw new Error(`The ${kind} task was cancelled`);
      useBackupTask.setState({ step, fraction });
    });
  } catch (error) {
    if (!isCurrent()) return;
    logError(`The ${kind} task`, error);
    triggerHaptic("error");
    void requestChoice({
      title: i18n.t(`backup:failures.${kind}`),
      message: describeBackupError(error),
      choices: [],
      cancelLabel: i18n.t("actions.close"),
    });
  }
  if (isCurrent()) useBackupTask.setState(IDLE_STATE);
}
