import { useHasPainted } from "../../hooks/common/useHasPainted";
import { usePageLayout } from "../../hooks/common/usePageLayout";

/**
 * Content that a phone shows only after a scroll, unless `isInView` says otherwise. It mounts once
 * the rest of the screen has been painted.
 */
export function BelowFold({ isInView = false, children }) {
  const hasPainted = useHasPainted();
  const { isTablet } = usePageLayout();
  return hasPainted || isInView || isTablet ? children : null;
}
