import { useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import Svg, { Path, Text as SvgText } from "react-native-svg";

import { useClock } from "../../context/clock";
import { useColors } from "../../context/theme";
import { fonts, spacing } from "../../design";
import { formatLocalDate } from "../../domain/dateFormat";
import { addLocalDays, countDaysBetween, getWeekStart, listLocalDates } from "../../domain/dates";
import { getDayState, isDoneState } from "../../domain/habits/habitHistory";
import { formatCount } from "../../domain/text";
import { Card, Text } from "../ui";

const WEEK_COUNT = 53;
const CELL_PITCH = 14;
const LABEL_HEIGHT = 18;
// A round stroke around each square draws its rounded corners.
const CORNER_STROKE = { strokeLinejoin: "round", strokeWidth: 5 };

function buildCellsPath(states, isIncluded) {
  return states
    .map((state, index) =>
      isIncluded(state)
        ? `M${Math.floor(index / 7) * CELL_PITCH + 3} ${LABEL_HEIGHT + (index % 7) * CELL_PITCH + 3}h6v6h-6Z`
        : "",
    )
    .join("");
}

/** A column a week, scrolled to the present. */
export function YearHeatmapCard({ history }) {
  const colors = useColors();
  const { today, firstWeekday } = useClock();
  const scrollViewRef = useRef(null);
  const startDate = addLocalDays(getWeekStart(today, firstWeekday), (1 - WEEK_COUNT) * 7);
  const dates = listLocalDates(startDate, countDaysBetween(startDate, today) + 1);
  const states = dates.map((date) => getDayState(history, date));
  const summary = `Done on ${formatCount(states.filter(isDoneState).length, "day")}`;
  const layers = [
    { color: colors.raised, path: buildCellsPath(states, (state) => !isDoneState(state)) },
    {
      color: colors.controlBorder,
      opacity: 0.45,
      path: buildCellsPath(states, (state) => state === "missed"),
    },
    { color: colors.habit, path: buildCellsPath(states, isDoneState) },
  ];

  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        The past year
      </Text>
      <Text color="textMuted" variant="caption">
        {summary}
      </Text>
      <ScrollView
        aria-label={`Heatmap of the past year. ${summary}`}
        horizontal
        onContentSizeChange={() => scrollViewRef.current.scrollToEnd({ animated: false })}
        ref={scrollViewRef}
        role="img"
        showsHorizontalScrollIndicator={false}
        style={styles.heatmap}
        tabIndex={0}
      >
        <Svg aria-hidden height={LABEL_HEIGHT + 7 * CELL_PITCH} width={WEEK_COUNT * CELL_PITCH}>
          {dates.map(
            (date, index) =>
              date.endsWith("-01") && (
                <SvgText
                  fill={colors.textMuted}
                  fontFamily={fonts.regular}
                  fontSize={11}
                  key={date}
                  x={Math.min(Math.floor(index / 7), WEEK_COUNT - 2) * CELL_PITCH}
                  y={11}
                >
                  {formatLocalDate(date, "MMM")}
                </SvgText>
              ),
          )}
          {layers.map(({ color, opacity, path }) => (
            <Path
              {...CORNER_STROKE}
              d={path}
              fill={color}
              key={color}
              opacity={opacity}
              stroke={color}
            />
          ))}
        </Svg>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({ heatmap: { marginTop: spacing.md } });
