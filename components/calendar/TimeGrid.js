import { minutesInDay } from "date-fns/constants";
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { createThemedStyles } from "../../context/theme";
import { layout, spacing } from "../../design";
import { layOutTargets } from "../../domain/calendar/dayLayout";
import { useGridMetrics } from "../../hooks/calendar/useGridMetrics";
import { useHasPainted } from "../../hooks/common/useHasPainted";
import { EmptyGridHint } from "./EmptyGridHint";
import { HourLines } from "./HourLines";
import { NowLine } from "./NowLine";
import { SlotLayer } from "./SlotLayer";
import { SwipePager } from "./SwipePager";
import { TileTarget } from "./TileTarget";

/** The least of the grid that is shown before and after the minute that it scrolls to. */
const SCROLL_MARGIN_MINUTES = { before: 45, after: 30 };

/** The hours of `days`. Each new `scrollTarget`, `{minute}`, is scrolled into view. */
export function TimeGrid({ days, isEmpty, scrollTarget, onChangePage, onPressSlot, onDrop }) {
  const styles = useStyles();
  const grid = useGridMetrics(days.length);
  const scrollViewRef = useRef(null);
  const firstMinuteRef = useRef(0);
  const anchorMinuteRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [firstHour, setFirstHour] = useState(0);
  const hasPainted = useHasPainted(`${days[0].date}/${days.length}`);
  const isMeasured = viewportHeight > 0;

  const revealMinute = useEffectEvent((minute) => {
    const firstMinute = firstMinuteRef.current;
    const lastMinute =
      firstMinute + viewportHeight / grid.minuteHeight - SCROLL_MARGIN_MINUTES.after;
    if (firstMinute > 0 && minute >= firstMinute && minute <= lastMinute) return;
    const firstHour = Math.floor(Math.max(0, minute - SCROLL_MARGIN_MINUTES.before) / 60);
    // The scroll event can arrive after a switch of the view, which needs this minute.
    firstMinuteRef.current = firstHour * 60;
    const y = firstMinuteRef.current * grid.minuteHeight;
    scrollViewRef.current.scrollTo({ y, animated: false });
  });
  useEffect(() => {
    if (isMeasured) revealMinute(scrollTarget.minute);
  }, [isMeasured, scrollTarget]);

  // An hour is taller in the day view than in the week view, so a switch keeps the first minute.
  useLayoutEffect(() => {
    anchorMinuteRef.current = firstMinuteRef.current;
  }, [grid.minuteHeight]);

  function restoreFirstMinute() {
    const y = anchorMinuteRef.current * grid.minuteHeight;
    anchorMinuteRef.current = 0;
    if (y > 0) scrollViewRef.current.scrollTo({ y, animated: false });
  }

  function handleScroll({ nativeEvent }) {
    firstMinuteRef.current = nativeEvent.contentOffset.y / grid.minuteHeight;
    setFirstHour(Math.floor(firstMinuteRef.current / 60));
  }

  /** The first frame of a page leaves out the targets that are scrolled out of view. */
  function listMountedTargets(segments) {
    const targets = layOutTargets(segments, grid.minTargetSize);
    if (hasPainted || !isMeasured) return targets;
    const visibleMinutes = viewportHeight / grid.minuteHeight;
    const firstMinute = Math.min(firstHour * 60, minutesInDay - visibleMinutes);
    const lastMinute = (firstHour + 1) * 60 + visibleMinutes;
    return targets.filter(({ top, bottom }) => bottom > firstMinute && top < lastMinute);
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      style={styles.frame}
    >
      <ScrollView
        aria-label="Hours"
        role="group"
        contentContainerStyle={[styles.content, { paddingHorizontal: grid.padding }]}
        onContentSizeChange={restoreFirstMinute}
        onScroll={handleScroll}
        ref={scrollViewRef}
        scrollEventThrottle={100}
        showsVerticalScrollIndicator={false}
        tabIndex={0}
      >
        <View style={{ height: minutesInDay * grid.minuteHeight, paddingLeft: grid.gutterWidth }}>
          <HourLines grid={grid} />
          <SwipePager onChangePage={onChangePage}>
            <SlotLayer days={days} grid={grid} onPressSlot={onPressSlot} />
            {days.flatMap(({ date, segments }, dayIndex) =>
              listMountedTargets(segments).map((target) => (
                <TileTarget
                  date={date}
                  dayIndex={dayIndex}
                  grid={grid}
                  key={`${date}:${target.segments[0].item.key}`}
                  onDrop={onDrop}
                  target={target}
                />
              )),
            )}
            <NowLine days={days} grid={grid} />
          </SwipePager>
        </View>
      </ScrollView>
      {isEmpty && <EmptyGridHint grid={grid} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderTopColor: colors.border, borderTopWidth: 1, flex: 1 },
  content: { paddingBottom: layout.floatingButtonClearance, paddingTop: spacing.lg },
}));
