import { useCalendarMirrorTriggers } from "../calendar/useCalendarMirrorTriggers";
import { useCaptureDraftPersistence } from "../captures/captureDraft";
import { useIncomingShares } from "../captures/useIncomingShares";
import { useFormDraftPersistence } from "../common/formDrafts";
import { useFocusTimerEffects } from "../focus/useFocusTimerEffects";
import { useNotificationEffects } from "../notifications/useNotificationEffects";
import { useSyncTriggers } from "./useSyncTriggers";

/** Runs the work that belongs to no screen, for as long as a user is signed in. */
export function useAccountEffects() {
  useSyncTriggers();
  useCaptureDraftPersistence();
  useFormDraftPersistence();
  useIncomingShares();
  useNotificationEffects();
  useCalendarMirrorTriggers();
  useFocusTimerEffects();
}
