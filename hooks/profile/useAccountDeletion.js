import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useIsOnline } from "../../context/connectivity";
import { useServices } from "../../context/services";
import { useSessionManager } from "../../context/session";

const CONFIRMATION_WORD = "DELETE";

export function useAccountDeletion() {
  const sessionManager = useSessionManager();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const [confirmation, setConfirmation] = useState("");
  const { mutate, isPending, isError } = useMutation({ mutationFn: sessionManager.deleteAccount });

  function deleteAccount() {
    haptics.playWarning();
    mutate();
  }

  return {
    confirmation,
    setConfirmation,
    isOnline,
    canDelete: isOnline && confirmation.trim() === CONFIRMATION_WORD,
    isDeleting: isPending,
    hasFailed: isError,
    deleteAccount,
  };
}
