import { FlatList, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { layout, spacing } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { useCaretScroll } from "../../hooks/notes/useCaretScroll";
import { Touchable } from "../ui";
import { BlockRow } from "./BlockRow";

function selectBlockIds(state) {
  return state.blocks.map((block) => block.id);
}

export function BlockList({ editor, actions, header, footer }) {
  const { pagePadding } = usePageLayout();
  const blockIds = useStore(editor.store, useShallow(selectBlockIds));
  const { frameRef, listRef, inputRef, revealCaret, trackScroll, scrollTowardBlock } =
    useCaretScroll(editor.store);

  return (
    <View collapsable={false} onLayout={revealCaret} ref={frameRef} style={styles.frame}>
      {/* FlashList recycles its rows, which would hand the focused input to another block. */}
      <FlatList
        contentContainerStyle={[styles.content, { paddingHorizontal: pagePadding }]}
        data={blockIds}
        initialNumToRender={24}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        keyExtractor={(id) => id}
        ListFooterComponent={
          <>
            <Touchable
              label="Continue writing"
              onPress={editor.activateLastBlock}
              style={styles.blankSpace}
            />
            {footer}
          </>
        }
        ListFooterComponentStyle={styles.footer}
        ListHeaderComponent={header}
        onScroll={trackScroll}
        onScrollToIndexFailed={scrollTowardBlock}
        ref={listRef}
        removeClippedSubviews={false}
        renderItem={({ item: id }) => (
          <BlockRow actions={actions} editor={editor} id={id} inputRef={inputRef} />
        )}
        scrollEventThrottle={16}
        windowSize={9}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  footer: { flexGrow: 1, gap: spacing.md },
  blankSpace: { flexGrow: 1, minHeight: layout.touchTarget },
});
