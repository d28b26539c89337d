import { DayPlanSheet } from "./DayPlanSheet";
import { QuickTaskSheet } from "./QuickTaskSheet";

export const TODAY_SHEETS = { dayPlan: DayPlanSheet, quickTask: QuickTaskSheet };
