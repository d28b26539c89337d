import { useLocalSearchParams } from "expo-router";

import { navigateBack } from "../common/navigation";
import { useCaptureQuery } from "./captureQueries";
import { useCaptureActions } from "./useCaptureActions";

export function useCaptureDetailController() {
  const { id } = useLocalSearchParams();
  const captureQuery = useCaptureQuery(id);
  const actions = useCaptureActions();
  const capture = captureQuery.data;

  return {
    captureQuery,
    capture,
    actions,
    openMenu: () => actions.openMenu(capture, navigateBack),
    openConversion: () => actions.openConversion(capture, navigateBack),
  };
}
