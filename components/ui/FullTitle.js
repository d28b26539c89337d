import { layout } from "../../design";
import { Text } from "./Text";

/** Repeats `title` in a screen's or a sheet's content if the header may have truncated it. */
export function FullTitle({ title }) {
  if (title.length <= layout.maxHeaderTitleLength) return null;
  return (
    <Text selectable variant="cardTitle">
      {title}
    </Text>
  );
}
