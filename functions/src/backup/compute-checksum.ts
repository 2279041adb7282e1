import { hash } from "node:crypto";

import type { ComputeChecksum } from "@/domain/backup/backup-format";

export const computeChecksum: ComputeChecksum = async (bytes) => hash("sha256", bytes);
