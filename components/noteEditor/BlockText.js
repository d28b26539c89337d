import { useRef } from "react";
import { Pressable } from "react-native";
import { useStore } from "zustand";

import { findTappedOffset } from "../../domain/notes/inlineEdits";
import { parseRichText } from "../../domain/notes/richText";
import { joinSpanText } from "../../domain/textSpans";
import { openExternalUrl } from "../../hooks/common/navigation";
import { Text } from "../ui";
import { getBlockAppearance } from "./blockAppearance";
import { RichTextSpan } from "./RichTextSpan";

/** A block that is not being edited, with its Markdown rendered. A tap starts editing there. */
export function BlockText({ block, editor, onOpenLink, style }) {
  const linesRef = useRef([]);
  const linksByKey = useStore(editor.store, (state) =>
    block.text.includes("[[") ? state.linksByKey : null,
  );
  const isNoteEmpty = useStore(
    editor.store,
    (state) => state.blocks.length === 1 && block.text === "",
  );
  const { label, ...textProps } = getBlockAppearance(block);
  const spans = parseRichText(block.text, linksByKey);
  const linkSpans = spans.filter((span) => span.link || span.url);

  function openSpan({ link, url }) {
    return link ? onOpenLink(link) : openExternalUrl(url);
  }

  function startEditing({ nativeEvent: { locationX: x, locationY: y } }) {
    editor.activateBlock(block.id, findTappedOffset(block.text, linesRef.current, { x, y }));
  }

  return (
    <Pressable
      accessibilityActions={linkSpans.map((span, index) => ({
        name: String(index),
        label: `Open ${span.text}`,
      }))}
      accessibilityHint="Edits this block"
      onAccessibilityAction={(event) => openSpan(linkSpans[event.nativeEvent.actionName])}
      onPress={startEditing}
      role={block.type === "heading" ? "heading" : "group"}
      aria-label={joinSpanText(spans) || `Empty ${label.toLowerCase()}`}
      style={style}
    >
      <Text
        {...textProps}
        color={isNoteEmpty ? "textMuted" : textProps.color}
        onTextLayout={(event) => {
          linesRef.current = event.nativeEvent.lines;
        }}
      >
        {spans.map((span, index) => (
          <RichTextSpan key={index} onOpen={openSpan} span={span} textProps={textProps} />
        ))}
        {spans.length === 0 && (isNoteEmpty ? "Start writing" : " ")}
      </Text>
    </Pressable>
  );
}
