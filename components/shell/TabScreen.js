import { Screen } from "../ui";
import { FloatingButtons } from "./FloatingButtons";
import { TabHeader } from "./TabHeader";

/** A `Screen` with the tabs' header. `createAction`, `{label, onPress}`, adds the floating buttons. */
export function TabScreen({ title, subtitle, headerAction, createAction, footer, children }) {
  return (
    <Screen
      floatingButtons={createAction && <FloatingButtons createAction={createAction} />}
      footer={footer}
      header={<TabHeader action={headerAction} subtitle={subtitle} title={title} />}
      isAboveTabBar
    >
      {children}
    </Screen>
  );
}
