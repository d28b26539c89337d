import { LoadFailedState } from "./LoadFailedState";
import { NotFoundState } from "./NotFoundState";
import { ScreenScrollView } from "./ScreenScrollView";
import { Skeleton } from "./Skeleton";

/** Fills a screen's body with the loading, failed or not-found state of `query`, or `children(data)`. */
export function QueryBoundary({ query, children }) {
  if (query.isError) return <LoadFailedState onRetry={query.refetch} />;
  if (query.isPending)
    return (
      <ScreenScrollView>
        <Skeleton />
      </ScreenScrollView>
    );
  if (query.data === null) return <NotFoundState />;
  return children(query.data);
}
