import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useIsOnline } from "../../context/connectivity";
import { useSessionManager } from "../../context/session";

const CONFIRMATION_WORD = "DELETE";

export function useAccountDeletion() {
  const sessionManager = useSessionManager();
  const isOnline = useIsOnline();
  const [confirmation, setConfirmation] = useState("");
  const { mutate, isPending, isError } = useMutation({ mutationFn: sessionManager.deleteAccount });

  return {
    confirmation,
    setConfirmation,
    isOnline,
    canDelete: isOnline && confirmation.trim() === CONFIRMATION_WORD,
    isDeleting: isPending,
    hasFailed: isError,
    deleteAccount: () => mutate(),
  };
}
