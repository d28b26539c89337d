import { Tabs } from "expo-router/js-tabs";

import { renderInErrorBoundary, TabBar, TABS } from "../../../components/shell";

export default function TabsLayout() {
  return (
    <Tabs
      screenLayout={renderInErrorBoundary}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
