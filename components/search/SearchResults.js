import { StyleSheet, View } from "react-native";

import { ITEM_TYPES } from "../../constants/itemTypes";
import { spacing } from "../../design";
import { truncateText } from "../../domain/text";
import { useScrollReset } from "../../hooks/common/useScrollReset";
import { CardRow, EmptyState, ScreenList, ScreenScrollView, SectionHeader } from "../ui";
import { NetIllustration } from "./NetIllustration";
import { SearchResultRow } from "./SearchResultRow";

function buildRows(groups) {
  return groups.flatMap((group) => [
    { key: group.type, group },
    ...group.results.map((result, index) => ({
      key: `${group.type}/${result.id}`,
      result,
      isFirst: index === 0,
      isLast: index === group.results.length - 1,
    })),
  ]);
}

export function SearchResults({ results, onOpenResult, onSelectType, onEndReached }) {
  const { groups, searchText, type } = results;
  const listRef = useScrollReset(`${type}/${searchText}`);

  function renderRow({ item: { group, result, isFirst, isLast } }) {
    if (result) {
      return (
        <CardRow isFirst={isFirst} isLast={isLast}>
          <SearchResultRow onPress={onOpenResult} result={result} />
        </CardRow>
      );
    }
    const { pluralLabel } = ITEM_TYPES[group.type];
    const action = {
      label: `More ${pluralLabel.toLowerCase()}`,
      onPress: () => onSelectType(group.type),
    };
    return (
      <View style={styles.groupHeader}>
        <SectionHeader action={group.hasMore && !type ? action : null} title={pluralLabel} />
      </View>
    );
  }

  if (groups.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          action={type && { label: "Search all types", onPress: () => onSelectType(null) }}
          illustration={<NetIllustration />}
          message="Try fewer words, or the start of a word."
          title={`Nothing matches “${truncateText(searchText, 40)}”.`}
        />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenList
      bottomPadding={spacing.xxl}
      data={buildRows(groups)}
      getItemType={(row) => (row.result ? "result" : "header")}
      keyExtractor={(row) => row.key}
      onEndReached={onEndReached}
      ref={listRef}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({ groupHeader: { paddingTop: spacing.sm } });
