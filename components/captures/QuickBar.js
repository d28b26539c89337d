import ArrowUp from "lucide-react-native/icons/arrow-up";
import Camera from "lucide-react-native/icons/camera";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Mic from "lucide-react-native/icons/mic";
import { memo, useRef } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { layout, radius, spacing } from "../../design";
import { useCaptureComposer } from "../../hooks/captures/useCaptureComposer";
import { Banner, IconButton } from "../ui";
import { DraftInput } from "./DraftInput";
import { LinkModeButton } from "./LinkModeButton";

export const QuickBar = memo(function QuickBar({ onCaptured }) {
  const styles = useStyles();
  const composer = useCaptureComposer({ onCaptured });
  const inputRef = useRef(null);
  const isTyping = composer.text !== "" || composer.isLink;

  function toggleLinkMode() {
    composer.toggleLinkMode();
    inputRef.current.focus();
  }

  return (
    <>
      {composer.error && <Banner icon={CircleAlert} message={composer.error} tone="danger" />}
      <View style={styles.bar}>
        <DraftInput
          composer={composer}
          enterKeyHint="send"
          onSubmitEditing={composer.submitDraft}
          ref={inputRef}
          style={styles.input}
          submitBehavior="submit"
        />
        <LinkModeButton isLink={composer.isLink} onPress={toggleLinkMode} variant="plain" />
        {isTyping ? (
          <IconButton
            icon={ArrowUp}
            label="Save to Inbox"
            onPress={composer.submitDraft}
            variant="primary"
          />
        ) : (
          <>
            <IconButton
              color="text"
              icon={Camera}
              label="Capture a photo"
              onPress={composer.openCamera}
              variant="plain"
            />
            <IconButton
              icon={Mic}
              label="Record a voice note"
              onPress={composer.openRecorder}
              variant="primary"
            />
          </>
        )}
      </View>
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: "flex-end",
    backgroundColor: colors.raised,
    borderColor: colors.border,
    borderRadius: radius.xl,
    borderWidth: 1,
    flexDirection: "row",
    marginHorizontal: -spacing.sm,
    padding: 7,
  },
  input: {
    flex: 1,
    maxHeight: 132,
    minHeight: layout.touchTarget,
    paddingLeft: spacing.md,
    paddingVertical: 11,
  },
}));
