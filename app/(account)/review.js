import { WeeklyReview, WeekSwitcher } from "../../components/review";
import { NavigationHeader, QueryBoundary, Screen } from "../../components/ui";
import { useReviewController } from "../../hooks/review/useReviewController";

export default function ReviewScreen() {
  const { reviewQuery, startDate, weekOffset, setWeekOffset, projectActions } =
    useReviewController();

  const header = (
    <>
      <NavigationHeader title="Weekly review" />
      <WeekSwitcher onChange={setWeekOffset} startDate={startDate} weekOffset={weekOffset} />
    </>
  );
  return (
    <Screen header={header}>
      <QueryBoundary query={reviewQuery}>
        {(review) => <WeeklyReview projectActions={projectActions} review={review} />}
      </QueryBoundary>
    </Screen>
  );
}
