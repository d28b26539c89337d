import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useAccount } from "../../context/account";
import { useClock } from "../../context/clock";
import { useIsOnline } from "../../context/connectivity";
import { useServices } from "../../context/services";
import { ADVICE_TABLES, dismissAdvice, findCurrentAdvice } from "../../storage/coachAdvice";
import { useAppStateChange } from "../common/useAppStateChange";
import { useDatabaseAction } from "../common/useDatabaseMutation";
import { useDatabaseQuery } from "../common/useDatabaseQuery";
import { useAiSettings } from "./aiSettings";
import { runCoach } from "./runCoach";

/** Runs the coach in the background whenever the caller's screen comes into view. */
export function useCoach() {
  const { database } = useAccount();
  const { aiProvider, secretStore } = useServices();
  const clock = useClock();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const hasKey = Boolean(useAiSettings()?.keySuffix);
  const canRun = hasKey && isFocused && isOnline;

  function requestAdvice() {
    if (canRun) runCoach({ aiProvider, database, secretStore, clock });
  }
  const requestAdviceInEffect = useEffectEvent(requestAdvice);
  useEffect(() => requestAdviceInEffect(), [canRun]);
  useAppStateChange({ onForeground: requestAdvice });

  const adviceQuery = useDatabaseQuery({
    queryKey: ["coachAdvice", clock.today, clock.timeZone],
    tables: ADVICE_TABLES,
    read: (reader) => findCurrentAdvice(reader, clock),
  });
  return {
    advice: hasKey ? adviceQuery.data : null,
    dismissAdvice: useDatabaseAction(dismissAdvice),
  };
}
