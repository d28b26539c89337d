import { layout } from "../../design";
import { Text } from "./Text";

function isLongTitle(title) {
  return title?.length > layout.maxHeaderTitleLength;
}

/** Returns `fallbackTitle` if a header would truncate `title`, which `FullTitle` then renders. */
export function getHeaderTitle(title, fallbackTitle) {
  return isLongTitle(title) ? fallbackTitle : title;
}

/** Renders `title` in a screen's or a sheet's content if it is too long for the header. */
export function FullTitle({ title, align }) {
  if (!isLongTitle(title)) return null;
  return (
    <Text align={align} role="heading" selectable variant="cardTitle">
      {title}
    </Text>
  );
}
