import { StyleSheet } from "react-native";

import { useCountdown } from "../../hooks/focus/useCountdown";
import { Text } from "../ui";

export function Countdown({ timer, ...textProps }) {
  const { label } = useCountdown(timer);
  return (
    <Text
      color={timer.pausedAt ? "textMuted" : "text"}
      {...textProps}
      role="timer"
      style={styles.digits}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ["tabular-nums"] } });
