import { router } from "expo-router";
import ChartColumn from "lucide-react-native/icons/chart-column";

import { ListGroup, ListRow } from "../ui";

export function ReviewLink() {
  return (
    <ListGroup>
      <ListRow
        icon={ChartColumn}
        label="Weekly review"
        onPress={() => router.navigate("/review")}
      />
    </ListGroup>
  );
}
