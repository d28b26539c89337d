import X from "lucide-react-native/icons/x";
import { use } from "react";

import { SheetEntryContext, useCloseSheet } from "../../context/sheets";
import { useBackButton } from "../../hooks/common/useBackButton";
import { NavigationHeader, Screen } from "../ui";

/** The frame of a sheet that covers the whole screen, and so can open over other sheets. */
export function FullScreenSheet({ title, action, footer, children }) {
  const { isClosing } = use(SheetEntryContext);
  const closeSheet = useCloseSheet();
  useBackButton(closeSheet);
  if (isClosing) return null;

  return (
    <Screen
      footer={footer}
      header={<NavigationHeader action={action} backIcon={X} onBack={closeSheet} title={title} />}
    >
      {children}
    </Screen>
  );
}
