import { StyleSheet } from "react-native";

import { useClock } from "../../context/clock";
import { spacing } from "../../design";
import { Button, ButtonRow, Card, Divider } from "../ui";
import { VersionPanel } from "./VersionPanel";

export function VersionComparison({ conflict, copy, actions }) {
  const context = { ...useClock(), referenceTitles: conflict.referenceTitles };

  return (
    <Card style={styles.card}>
      <VersionPanel
        context={context}
        label="Current"
        missingMessage="Deleted. Restore brings it back."
        otherRecord={copy.record}
        record={conflict.current}
        tone="growth"
      />
      <Divider />
      <VersionPanel
        context={context}
        label="Other version"
        missingMessage="This version can't be shown. It is included in Export JSON."
        otherRecord={conflict.current}
        record={copy.record}
        tone="harvest"
      />
      <ButtonRow>
        <Button label="Dismiss" onPress={() => actions.dismissCopy(copy.id)} variant="secondary" />
        {copy.record && <Button label="Restore" onPress={() => actions.restoreCopy(copy.id)} />}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
