import { router } from "expo-router";

import type { Account } from "@/data/session/account";
import { ImportError } from "@/domain/csv/import-error";
import { type Sheet, readSheet } from "@/domain/csv/read-sheet";
import { LIMITS } from "@/domain/limits";
import { i18n } from "@/lib/i18n";
import { logError } from "@/lib/log-error";

import { describeIssue } from "./describe-issue";

export interface PickedSheet {
  fileName: string;
  sheet: Sheet;
}

/** Hands a sheet to the preview route. The key keeps it from the next account on the device. */
const pickedSheets = new WeakMap<Account, PickedSheet>();

export function getPickedSheet(account: Account): PickedSheet | undefined {
  return pickedSheets.get(account);
}

/** Lets the user pick a file and opens its preview. Resolves to a message if the file is refused. */
export async function pickSheet(account: Account): Promise<string | undefined> {
  try {
    const file = await account.services.pickFile(LIMITS.csvBytes);
    if (!file) return undefined;
    if (!file.bytes) return describeIssue({ code: "file_too_large" });
    pickedSheets.set(account, { fileName: file.name, sheet: readSheet(file.bytes) });
    router.navigate("/import-preview");
    return undefined;
  } catch (error) {
    if (error instanceof ImportError) return describeIssue(error.issue);
    logError("Reading the picked file", error);
    return i18n.t("importExport:pick.failed");
  }
}
