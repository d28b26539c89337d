import { Platform } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { fonts } from "../../design";
import { Text } from "../ui";

/** One span from `parseRichText`, inside a block's text with the same `textProps`. */
export function RichTextSpan({ span, textProps, onOpen }) {
  const styles = useStyles();
  const { text, link, url, isBold, isItalic, isStruck, isCode } = span;
  const isBroken = link?.toNoteId === null;
  const linkProps = (link || url) && {
    "aria-label": isBroken ? `${text}, missing note` : undefined,
    onPress: () => onOpen(span),
    role: "link",
  };

  return (
    <Text
      {...textProps}
      {...linkProps}
      style={[
        textProps.style,
        url && styles.webLink,
        link && (isBroken ? styles.brokenLink : styles.noteLink),
        isBold && styles.bold,
        isItalic && (isBold ? styles.boldItalic : styles.italic),
        isStruck && styles.struck,
        isCode && styles.code,
      ]}
    >
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bold: { fontFamily: fonts.bold },
  italic: { fontFamily: fonts.italic },
  boldItalic: { fontFamily: fonts.boldItalic },
  struck: { textDecorationLine: "line-through" },
  code: {
    backgroundColor: colors.raised,
    fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
    fontSize: 14,
  },
  noteLink: { color: colors.growth, fontFamily: fonts.medium },
  webLink: { color: colors.growth, textDecorationLine: "underline" },
  brokenLink: {
    color: colors.textMuted,
    textDecorationLine: "underline",
    textDecorationStyle: "dashed",
  },
}));
