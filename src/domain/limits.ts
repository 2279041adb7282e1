const MEBIBYTE = 1024 * 1024;

export const LIMITS = {
  obligationCount: 5_000,
  ledgerRowCount: 100_000,
  installmentCount: 1_000,
  termChangeCount: 120,
  /** ₱999,999,999.99 */
  amountCentavos: 99_999_999_999,
  interestRatePct: 100,
  firstDate: "1990-01-01",
  lastDate: "2100-12-31",
  idLength: 200,
  nameLength: 60,
  notesLength: 2_000,
  memberCount: 20,
  dailyInviteCount: 50,
  chunkBytes: 700 * 1024,
  receiptBytes: 2_000_000,
  receiptPixels: 1_600,
  csvBytes: 5 * MEBIBYTE,
  backupJsonBytes: 64 * MEBIBYTE,
  /** The room beyond `backupJsonBytes` for what restores add to records; see `records-size.ts`. */
  restoreMarkBytes: 8 * MEBIBYTE,
  backupUnpackedBytes: 500 * MEBIBYTE,
} as const;
