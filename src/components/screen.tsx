import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, View, type ScrollViewProps } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import { COLUMN, FIXED_BOX_TEXT_SCALE, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { t } from "@/i18n";
import { IconAction } from "./icon-action";
import { Mark } from "./mark";

interface Props {
  title: string;
  /** A pushed screen has a back button in place of the mark. */
  onBack?: () => void;
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, onBack, actions, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <SafeAreaView
      edges={onBack ? undefined : ["top", "left", "right"]}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <View style={[styles.header, { borderColor: colors.outlineVariant }]}>
        <View style={styles.lead}>
          {onBack ? <IconAction icon="arrow-left" label={t("common.back")} onPress={onBack} /> : <Mark size={30} />}
        </View>
        <Text
          variant="titleLarge"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_BOX_TEXT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </SafeAreaView>
  );
}

/** The content style of a screen's scroll view or list: one padded column. */
export const PAGE = { ...COLUMN, flexGrow: 1, padding: SPACE.md } as const;

export function ScrollPage(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[PAGE, styles.cards]} {...props} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: SPACE.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  lead: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
  title: { flex: 1, marginLeft: SPACE.xs },
  cards: { gap: SPACE.md },
});
