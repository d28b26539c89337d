import { minutesInDay } from "date-fns/constants";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { createThemedStyles } from "../../context/theme";
import { layout, spacing } from "../../design";
import { useGridMetrics } from "../../hooks/calendar/useGridMetrics";
import { BlockTile } from "./BlockTile";
import { DeviceEventTile } from "./DeviceEventTile";
import { EmptyGridHint } from "./EmptyGridHint";
import { HourLines } from "./HourLines";
import { NowLine } from "./NowLine";
import { SlotLayer } from "./SlotLayer";
import { SwipePager } from "./SwipePager";

/** How much of the grid is shown before and after the minute that it scrolls to. */
const SCROLL_MARGIN_MINUTES = { before: 105, after: 30 };

/** The hours of `days`. Each new `scrollTarget`, `{minute}`, is scrolled into view. */
export function TimeGrid({ days, isEmpty, scrollTarget, onChangePage, onPressSlot, onDrop }) {
  const styles = useStyles();
  const grid = useGridMetrics(days.length);
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isMeasured = viewportHeight > 0;

  const revealMinute = useEffectEvent((minute) => {
    const firstMinute = scrollOffsetRef.current / grid.minuteHeight;
    const lastMinute =
      firstMinute + viewportHeight / grid.minuteHeight - SCROLL_MARGIN_MINUTES.after;
    if (firstMinute > 0 && minute >= firstMinute && minute <= lastMinute) return;
    const y = Math.max(0, minute - SCROLL_MARGIN_MINUTES.before) * grid.minuteHeight;
    scrollViewRef.current.scrollTo({ y, animated: false });
  });
  useEffect(() => {
    if (isMeasured) revealMinute(scrollTarget.minute);
  }, [isMeasured, scrollTarget]);

  return (
    <View
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      style={styles.frame}
    >
      <ScrollView
        aria-label="Hours"
        role="group"
        contentContainerStyle={[styles.content, { paddingHorizontal: grid.padding }]}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }}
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
              segments.map((segment) => {
                const Tile = segment.item.block ? BlockTile : DeviceEventTile;
                return (
                  <Tile
                    date={date}
                    dayIndex={dayIndex}
                    grid={grid}
                    key={`${date}:${segment.item.key}`}
                    onDrop={onDrop}
                    segment={segment}
                  />
                );
              }),
            )}
            <NowLine days={days} grid={grid} />
          </SwipePager>
        </View>
      </ScrollView>
      {isEmpty && <EmptyGridHint periodName={days.length > 1 ? "week" : "day"} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderTopColor: colors.border, borderTopWidth: 1, flex: 1 },
  content: { paddingBottom: layout.floatingButtonClearance, paddingTop: spacing.lg },
}));
