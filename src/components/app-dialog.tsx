import { useSetAtom } from "jotai";
import { useLayoutEffect, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Modal, Portal, Text, useTheme } from "react-native-paper";
import { blockTapsAtom } from "@/atoms/tap-guard";
import { CORNER, SPACE } from "@/constants/layout";
import { t } from "@/i18n";
import { Row } from "./row";

interface Props {
  title: string;
  /** Called for a tap outside the dialog and for Android's back button. */
  onDismiss: () => void;
  buttons: ReactNode;
  children: ReactNode;
}

/** A dialog for use inside a portal. Its content scrolls, so the buttons stay in reach. */
export function DialogLayout({ title, onDismiss, buttons, children }: Props): ReactNode {
  const { colors } = useTheme();
  const blockTaps = useSetAtom(blockTapsAtom);
  // Opening and closing both replace the view under the finger.
  useLayoutEffect(() => {
    blockTaps();
    return blockTaps;
  }, [blockTaps]);

  return (
    <Modal
      visible
      onDismiss={onDismiss}
      overlayAccessibilityLabel={t("common.dismiss")}
      style={styles.screen}
      contentContainerStyle={styles.frame}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content} tabIndex={0}>
          <Text variant="titleLarge" role="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
        <Row style={styles.buttons}>{buttons}</Row>
      </View>
    </Modal>
  );
}

/** Open for as long as it is rendered. */
export function AppDialog(props: Props): ReactNode {
  return (
    <Portal>
      <DialogLayout {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  screen: { padding: SPACE.lg },
  frame: { width: "100%", maxWidth: 440, maxHeight: "100%", alignSelf: "center", borderRadius: CORNER * 2 },
  dialog: { flexShrink: 1, borderWidth: 1, borderRadius: CORNER * 2 },
  content: { padding: SPACE.lg, paddingBottom: SPACE.xs, gap: SPACE.md },
  buttons: { justifyContent: "flex-end", padding: SPACE.md },
});
