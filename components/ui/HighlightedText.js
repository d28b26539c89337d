import { createThemedStyles } from "../../context/theme";
import { Text } from "./Text";

/** A `Text` of `spans`, each `{text, isHighlighted}`. */
export function HighlightedText({ spans, variant, ...textProps }) {
  const styles = useStyles();
  return (
    <Text variant={variant} {...textProps}>
      {spans.map(({ text, isHighlighted }, index) =>
        isHighlighted ? (
          <Text color="growth" key={index} style={styles.highlight} variant={variant}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  highlight: { backgroundColor: colors.growthSoft },
}));
