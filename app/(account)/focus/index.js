import { router } from "expo-router";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import ChevronDown from "lucide-react-native/icons/chevron-down";

import { FocusContent, FocusFooter } from "../../../components/focus";
import { IconButton, NavigationHeader, QueryBoundary, Screen } from "../../../components/ui";
import { useFocusController } from "../../../hooks/focus/useFocusController";

export default function FocusScreen() {
  const controller = useFocusController();
  const { data: page } = controller.pageQuery;
  const historyButton = (
    <IconButton
      icon={ChartNoAxesColumn}
      label="Focus history"
      onPress={() => router.navigate("/focus/history")}
    />
  );

  return (
    <Screen
      footer={(page?.timer || page?.project) && <FocusFooter controller={controller} page={page} />}
      header={<NavigationHeader action={historyButton} backIcon={ChevronDown} title="Focus" />}
    >
      <QueryBoundary query={controller.pageQuery}>
        {() => <FocusContent controller={controller} page={page} />}
      </QueryBoundary>
    </Screen>
  );
}
