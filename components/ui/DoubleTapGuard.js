import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { DOUBLE_TAP_TIMEOUT_MS } from "../../constants/timing";

/** Ignores taps just after `contentKey` changes, so a double tap does not press the next button. */
export function DoubleTapGuard({ contentKey, children }) {
  const [settledKey, setSettledKey] = useState(contentKey);
  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledKey(contentKey), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [contentKey]);

  return (
    <View collapsable={false} style={contentKey !== settledKey && styles.inert}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: "none" } });
