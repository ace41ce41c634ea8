import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Text, useTheme } from "react-native-paper";
import type { SharedValue } from "react-native-reanimated";
import { COLUMN, CORNER, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { MAP_SHADOW } from "@/constants/map-colors";
import type { Spot } from "@/data/reading";
import { t } from "@/i18n";
import { IconAction } from "../icon-action";
import { Mark } from "../mark";
import { OfflineBadge } from "../reading/badges";
import { ReadingCard } from "../reading/reading-card";

const GRIP_HEIGHT = SPACE.md;
const COLLAPSED = [GRIP_HEIGHT + TOUCH_TARGET + SPACE.xs];

function Grip(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.grip, { backgroundColor: colors.outlineVariant }]} />;
}

function Backing({ style }: Pick<ViewProps, "style">): ReactNode {
  const { colors } = useTheme();
  return <View style={[style, styles.backing, { backgroundColor: colors.surface }]} />;
}

function Invitation(): ReactNode {
  return (
    <View style={styles.invitation}>
      <Mark size={TOUCH_TARGET} />
      <View style={styles.words}>
        <Text variant="titleMedium" role="heading">
          {t("map.invitation.title")}
        </Text>
        <Text variant="bodyMedium">{t("map.invitation.message")}</Text>
      </View>
      <OfflineBadge />
    </View>
  );
}

interface Props {
  spot: Spot | null;
  maxHeight: number;
  /** Follows the sheet's top edge. */
  top: SharedValue<number>;
}

export function ReadingSheet({ spot, maxHeight, top }: Props): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const [open, setOpen] = useState(true);
  // A new reading is always worth showing.
  useEffect(() => sheet.current?.expand(), [spot]);

  const toggle = (
    <IconAction
      icon={open ? "chevron-down" : "chevron-up"}
      label={t(open ? "map.collapse" : "map.expand")}
      onPress={() => sheet.current?.snapToIndex(open ? 0 : 1)}
    />
  );

  return (
    <BottomSheet
      ref={sheet}
      index={1}
      snapPoints={COLLAPSED}
      maxDynamicContentSize={maxHeight}
      animateOnMount={false}
      animatedPosition={top}
      onChange={(index) => setOpen(index > 0)}
      handleComponent={Grip}
      backgroundComponent={Backing}
      // Left as they are, these make the whole sheet one slider to a screen reader.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView>
        <View style={styles.content}>
          {spot ? <ReadingCard spot={spot} corner={toggle} isCollapsed={!open} /> : <Invitation />}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grip: { alignSelf: "center", width: 36, height: SPACE.xs, marginTop: GRIP_HEIGHT - SPACE.xs, borderRadius: SPACE.xs },
  backing: {
    borderTopLeftRadius: CORNER * 2,
    borderTopRightRadius: CORNER * 2,
    boxShadow: MAP_SHADOW,
    pointerEvents: "none",
  },
  content: { ...COLUMN, paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  invitation: { flexDirection: "row", alignItems: "center", gap: SPACE.md, padding: SPACE.xs },
  words: { flex: 1 },
});
