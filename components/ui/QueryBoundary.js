import { StyleSheet, View } from "react-native";

import { usePageLayout } from "../../hooks/common/usePageLayout";
import { LoadFailedState } from "./LoadFailedState";
import { NotFoundState } from "./NotFoundState";
import { Skeleton } from "./Skeleton";

function LoadingState() {
  const { pagePadding } = usePageLayout();
  return (
    <View style={[styles.loading, { paddingHorizontal: pagePadding }]}>
      <Skeleton />
    </View>
  );
}

/** Fills a screen's body with the loading, failed or not-found state of `query`, or `children(data)`. */
export function QueryBoundary({ query, children }) {
  if (query.isError) return <LoadFailedState onRetry={query.refetch} />;
  if (query.isPending) return <LoadingState />;
  if (query.data === null) return <NotFoundState />;
  return children(query.data);
}

const styles = StyleSheet.create({ loading: { flex: 1, overflow: "hidden" } });
