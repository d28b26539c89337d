import ChevronUp from "lucide-react-native/icons/chevron-up";

import { createThemedStyles } from "../../context/theme";
import { layout, spacing } from "../../design";
import { canReceivePoints } from "../../domain/focus/focusTimer";
import { joinCaption } from "../../domain/text";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { openFocus } from "../../hooks/focus/focusActions";
import { useFocusState } from "../../hooks/focus/focusQueries";
import { Icon, Text, Touchable } from "../ui";
import { Countdown } from "./Countdown";
import { TimerRing } from "./TimerRing";

function describeState({ timer, project, task }) {
  if (timer.phase === "break") return "On a break";
  if (!canReceivePoints(project)) return "Choose a project for this time";
  return joinCaption([timer.pausedAt && "Paused", (task ?? project).title]);
}

/** The running timer, above the tab bar. Renders nothing while there is none. */
export function FocusBar() {
  const styles = useStyles();
  const { pagePadding } = usePageLayout();
  const state = useFocusState();
  if (!state.timer) return null;

  const description = describeState(state);
  return (
    <Touchable
      label={`Focus timer: ${description}`}
      onPress={openFocus}
      style={[styles.bar, { paddingHorizontal: pagePadding }]}
    >
      <TimerRing size={20} strokeWidth={3} timer={state.timer} />
      <Text numberOfLines={1} style={styles.description} variant="label">
        {description}
      </Text>
      <Countdown timer={state.timer} variant="bodyStrong" />
      <Icon color="textMuted" icon={ChevronUp} size={18} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: "center",
    alignSelf: "stretch",
    backgroundColor: colors.card,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flexDirection: "row",
    gap: spacing.sm,
    minHeight: layout.touchTarget,
  },
  description: { flex: 1 },
}));
