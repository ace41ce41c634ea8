import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { CORNER, SPACE, TOUCH_TARGET } from "@/constants/layout";
import type { Action } from "@/data/prompts";
import { t } from "@/i18n";
import { ActionButton } from "./action-button";
import { Icon } from "./icon";
import { IconAction } from "./icon-action";
import { Note } from "./typography";

interface Props {
  message: string;
  detail?: string;
  action?: Action;
  onDismiss?: () => void;
}

export function WarningStrip({ message, detail, action, onDismiss }: Props): ReactNode {
  const { colors } = useTheme();
  const ink = { color: colors.onErrorContainer };
  return (
    <View role="alert" style={[styles.strip, { backgroundColor: colors.errorContainer, borderColor: colors.error }]}>
      <Icon name="alert-outline" color={colors.onErrorContainer} />
      <View style={styles.body}>
        <View style={styles.message}>
          <Text variant="bodyMedium" style={ink}>
            {message}
          </Text>
          {Boolean(detail) && <Note style={ink}>{detail}</Note>}
        </View>
        {action && <ActionButton tone="plain" {...action} />}
      </View>
      {onDismiss && (
        <IconAction icon="close" label={t("common.dismiss")} color={colors.onErrorContainer} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACE.md,
    borderLeftWidth: 4,
    borderRadius: CORNER,
  },
  body: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180, padding: SPACE.sm },
});
