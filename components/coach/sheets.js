import { AdviceBasisSheet } from "./AdviceBasisSheet";
import { AiKeySheet } from "./AiKeySheet";

export const COACH_SHEETS = { adviceBasis: AdviceBasisSheet, aiKey: AiKeySheet };
