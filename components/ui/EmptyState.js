import { FIRST_PULL_MESSAGE } from "../../constants/messages";
import { useIsFirstPull } from "../../hooks/common/useIsFirstPull";
import { Skeleton } from "./Skeleton";
import { StateMessage } from "./StateMessage";

/** A `StateMessage` for an empty list. Until the first pull ends, the list may only look empty. */
export function EmptyState(messageProps) {
  const isFirstPull = useIsFirstPull();
  if (isFirstPull) return <Skeleton message={FIRST_PULL_MESSAGE} />;
  return <StateMessage {...messageProps} />;
}
