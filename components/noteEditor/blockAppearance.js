import { StyleSheet } from "react-native";

const styles = StyleSheet.create({
  body: { fontSize: 16, lineHeight: 24 },
  quote: { fontSize: 18, lineHeight: 26 },
});

const BLOCK_APPEARANCES = {
  paragraph: { label: "Paragraph", variant: "body", color: "text", style: styles.body },
  heading: { label: "Heading", variant: "heading", color: "text" },
  checklist: { label: "Checklist item", variant: "body", color: "text", style: styles.body },
  quote: { label: "Quote", variant: "quote", color: "textSecondary", style: styles.quote },
  image: { label: "Caption", variant: "supporting", color: "textMuted" },
};

/** Returns the label and text props that a block's input and its rendered text share. */
export function getBlockAppearance({ type, checked }) {
  const appearance = BLOCK_APPEARANCES[type];
  return type === "checklist" && checked ? { ...appearance, color: "textMuted" } : appearance;
}
