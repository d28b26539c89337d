import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import {
  BelowFold,
  EmptyState,
  ScreenList,
  ScreenScrollView,
  SectionHeader,
  StatsCard,
} from "../ui";
import { BenchIllustration } from "./BenchIllustration";
import { HabitRatesCard } from "./HabitRatesCard";
import { HarvestCard } from "./HarvestCard";
import { InactiveProjectCard } from "./InactiveProjectCard";
import { ProjectPointsCard } from "./ProjectPointsCard";
import { TimeChartCard } from "./TimeChartCard";

// With this many projects, the first two cards are taller than a phone's screen.
const FULL_SCREEN_PROJECT_COUNT = 6;

export function WeeklyReview({ review, projectActions }) {
  const { projects, days, habits, harvests, sortedCaptureCount, inactiveProjects } = review;
  const hasMinutes = days.some((day) => day.plannedMinutes + day.focusedMinutes > 0);
  const isEmpty =
    !hasMinutes && projects.length + habits.length + harvests.length + sortedCaptureCount === 0;
  const stats = [
    {
      value: sortedCaptureCount,
      label: sortedCaptureCount === 1 ? "capture sorted" : "captures sorted",
    },
    { value: harvests.length, label: harvests.length === 1 ? "harvest" : "harvests" },
  ];

  const emptyState = (
    <EmptyState
      illustration={<BenchIllustration />}
      message="Leaves you finish, time in focus and habits you keep show up here."
      title="A quiet week"
    />
  );
  if (isEmpty && inactiveProjects.length === 0)
    return <ScreenScrollView>{emptyState}</ScreenScrollView>;

  const fillsScreen = hasMinutes && projects.length >= FULL_SCREEN_PROJECT_COUNT;
  const header = (
    <View style={styles.cards}>
      {projects.length > 0 && <ProjectPointsCard projects={projects} />}
      {hasMinutes && <TimeChartCard days={days} />}
      <BelowFold isInView={!fillsScreen}>
        {habits.length > 0 && <HabitRatesCard habits={habits} />}
        {isEmpty ? emptyState : <StatsCard stats={stats} />}
        {harvests.map((project) => (
          <HarvestCard key={project.id} project={project} />
        ))}
        {inactiveProjects.length > 0 && <SectionHeader title="Waiting for you" />}
      </BelowFold>
    </View>
  );
  return (
    <ScreenList
      bottomPadding={spacing.xxl}
      data={inactiveProjects}
      keyExtractor={(project) => project.id}
      ListHeaderComponent={header}
      renderItem={({ item }) => <InactiveProjectCard actions={projectActions} project={item} />}
    />
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
