import Check from "lucide-react-native/icons/check";

import { describeMerge, formatImportCount } from "../../domain/import/importText";
import { ListGroup, ListRow } from "../ui";

export function ImportCounts({ title, counts }) {
  return (
    <ListGroup title={title}>
      {counts.map((item) => (
        <ListRow
          description={describeMerge(item)}
          icon={Check}
          iconColor="growth"
          key={item.collection}
          label={formatImportCount(item)}
        />
      ))}
    </ListGroup>
  );
}
