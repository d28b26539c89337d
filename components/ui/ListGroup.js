import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { Card } from "./Card";
import { Divider } from "./Divider";
import { Text } from "./Text";

/** A card with a divider between its children, under an optional `title`. */
export function ListGroup({ title, children }) {
  return (
    <View style={styles.group}>
      {title ? (
        <Text color="textMuted" role="heading" variant="label">
          {title}
        </Text>
      ) : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm }, card: { paddingVertical: 0 } });
