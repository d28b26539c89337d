import { ConflictSheet } from "./ConflictSheet";

export const CONFLICT_SHEETS = { conflict: ConflictSheet };
