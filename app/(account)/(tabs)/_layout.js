import { Tabs } from "expo-router/js-tabs";

import { renderInErrorBoundary, TabBar, TABS } from "../../../components/shell";
import { usePreloadedTabCount } from "../../../hooks/account/usePreloadedTabCount";

export default function TabsLayout() {
  const preloadedTabCount = usePreloadedTabCount(TABS.length);
  return (
    <Tabs
      screenLayout={renderInErrorBoundary}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }, index) => (
        <Tabs.Screen key={name} name={name} options={{ lazy: index >= preloadedTabCount }} />
      ))}
    </Tabs>
  );
}
