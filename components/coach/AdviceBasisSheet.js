import { COACH_TRIGGERS } from "../../domain/coach";
import { ListGroup, ListRow, Sheet, Text } from "../ui";

export function AdviceBasisSheet({ basis }) {
  return (
    <Sheet title="Why this?">
      <ListGroup>
        {COACH_TRIGGERS.map(({ countName, threshold, label }) => {
          const count = Number(basis[countName]) || 0;
          return (
            <ListRow
              description={`The coach speaks up at ${threshold + 1} or more`}
              key={countName}
              label={label}
              trailing={
                <Text color={count > threshold ? "harvest" : "textMuted"} variant="heading">
                  {count}
                </Text>
              }
            />
          );
        })}
      </ListGroup>
      <Text color="textMuted" variant="supporting">
        Your provider saw these counts and the titles of those leaves and projects. Nothing else.
      </Text>
    </Sheet>
  );
}
