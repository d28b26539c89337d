export { OverlayHost } from "./OverlayHost";
export { RootProviders } from "./RootProviders";
export { renderInErrorBoundary } from "./ScreenErrorBoundary";
export { TabBar, TABS } from "./TabBar";
export { TabScreen } from "./TabScreen";
