import { onSchedule } from "firebase-functions/scheduler";

import { completeBackupContract } from "@/domain/backup/cloud-backup";

import { createCallable } from "../create-callable";
import type { FunctionDependencies } from "../dependencies";
import { createAutomaticBackups } from "./automatic-backups";
import { completeBackup } from "./complete-backup";
import { deleteIncompleteBackups } from "./retention";

const SCHEDULE_OPTIONS = { timeZone: "Asia/Manila", timeoutSeconds: 1_800, retryCount: 3 };

export function createBackupFunctions(dependencies: FunctionDependencies): object {
  return {
    ...createCallable(dependencies, completeBackupContract, completeBackup, { memory: "512MiB" }),
    createAutomaticBackups: onSchedule(
      { ...SCHEDULE_OPTIONS, schedule: "every day 03:00", memory: "2GiB" },
      () => createAutomaticBackups(dependencies),
    ),
    deleteIncompleteBackups: onSchedule({ ...SCHEDULE_OPTIONS, schedule: "every day 02:00" }, () =>
      deleteIncompleteBackups(dependencies),
    ),
  };
}
