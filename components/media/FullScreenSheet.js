import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { useCloseSheet, useIsSheetClosing } from "../../context/sheets";
import { useBackButton } from "../../hooks/common/useBackButton";
import { useToastInset } from "../../hooks/common/useToastClearance";
import { NavigationHeader, Screen } from "../ui";

/** The frame of a sheet that covers the whole screen, and so can open over other sheets. */
export function FullScreenSheet({ title, action, footer, children }) {
  const isClosing = useIsSheetClosing();
  const closeSheet = useCloseSheet();
  const toastInset = useToastInset();
  useBackButton(closeSheet);
  if (isClosing) return null;

  const header = (
    <View style={{ marginTop: toastInset }}>
      <NavigationHeader action={action} backIcon={X} onBack={closeSheet} title={title} />
    </View>
  );
  return (
    <Screen footer={footer} header={header}>
      {children}
    </Screen>
  );
}
