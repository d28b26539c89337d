import { useCloseSheet } from "../../context/sheets";
import { ListGroup } from "./ListGroup";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

export function MenuSheet({ title, actions }) {
  const closeSheet = useCloseSheet();

  function runAction(action) {
    closeSheet();
    action.onPress();
  }

  return (
    <Sheet title={title}>
      <ListGroup>
        {actions.map((action, index) => (
          <ListRow
            color={action.isDestructive ? "danger" : "text"}
            description={action.description}
            hasChevron={false}
            icon={action.icon}
            key={index}
            label={action.label}
            onPress={() => runAction(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
