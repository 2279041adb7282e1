import type { RulesCase } from "../support/rules-case";
import { MATRIX_CASES } from "./access-matrix";
import { BACKUP_CASES, CHUNK_CASES, DEVICE_CASES } from "./backups-chunks-devices";
import { DERIVED_ID_CASES } from "./derived-ids";
import { FORGED_FIELD_CASES } from "./forged-fields";
import { HISTORY_CASES } from "./history";
import { READ_CASES } from "./reads";
import { SCHEMA_PARITY_CASES } from "./schema-parity";
import { UPLOAD_CASES } from "./uploads";

export const CASES_BY_SUITE: Record<string, RulesCase[]> = {
  "access matrix": MATRIX_CASES,
  "reads and queries": READ_CASES,
  "forged fields": FORGED_FIELD_CASES,
  "rows and receipts by role": HISTORY_CASES,
  "derived ids": DERIVED_ID_CASES,
  "backup manifests": BACKUP_CASES,
  chunks: CHUNK_CASES,
  "device registrations": DEVICE_CASES,
  "parity with the schemas": SCHEMA_PARITY_CASES,
  "uploads within the evaluation limits": UPLOAD_CASES,
};
