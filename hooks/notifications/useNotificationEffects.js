import { useEffect, useEffectEvent } from "react";

import { useAccount } from "../../context/account";
import { useClock } from "../../context/clock";
import { useServices } from "../../context/services";
import { showToast } from "../../context/toast";
import { applyNotificationAction, SNOOZE_MINUTES } from "../../notifications/notificationActions";
import { findReminder } from "../../storage/reminderLists";
import { openItem } from "../common/itemActions";
import { useAppStateChange } from "../common/useAppStateChange";
import { useDatabaseAction } from "../common/useDatabaseMutation";
import { openFocus } from "../focus/focusActions";

/** Reschedules at launch, on foreground and in a new time zone, and handles taps on notifications. */
export function useNotificationEffects() {
  const { notifier } = useServices();
  const { database, notificationScheduler } = useAccount();
  const { timeZone } = useClock();
  const runDone = useDatabaseAction(applyNotificationAction, { undoMessage: "Marked as done" });
  const runSnooze = useDatabaseAction(applyNotificationAction);

  useEffect(() => {
    notificationScheduler.rescheduleAll();
  }, [notificationScheduler, timeZone]);
  useAppStateChange({ onForeground: notificationScheduler.rescheduleAll });

  /** A reminder that is linked to an item opens that item. */
  async function openTarget(target) {
    const reminder =
      target.type === "reminder"
        ? await database.read((reader) => findReminder(reader, target.id))
        : null;
    openItem(reminder?.linkedItem ?? target);
  }

  const handleResponse = useEffectEvent(async (response) => {
    if (response.target.type === "focus") openFocus();
    else if (response.action === "open") await openTarget(response.target);
    else if (response.action === "done") await runDone({ ...response, timeZone });
    else if (await runSnooze({ ...response, timeZone }))
      showToast({ message: `Snoozed for ${SNOOZE_MINUTES} minutes` });
  });
  useEffect(
    () => notifier.subscribeToResponses((response) => handleResponse(response)),
    [notifier],
  );
}
