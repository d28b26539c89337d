import Plus from "lucide-react-native/icons/plus";

import { ListRow } from "./ListRow";

/** The row of a `ListGroup` that adds an entry to it. */
export function AddRow({ label, onPress }) {
  return <ListRow color="growth" hasChevron={false} icon={Plus} label={label} onPress={onPress} />;
}
