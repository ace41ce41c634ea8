import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple, useTheme } from "react-native-paper";
import { CORNER, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { t } from "@/i18n";
import { Note } from "./typography";

interface Props {
  lead: ReactNode;
  /** What the lead shows, in words. */
  spokenLead?: string;
  title: string;
  note?: string;
  maxNoteLines?: number;
  /** A figure at the row's end. */
  value?: string;
  valueNote?: string;
  onPress: () => void;
  /** A button of its own beside the row. */
  trail?: ReactNode;
  selected?: boolean;
  expanded?: boolean;
}

export function ListRow({
  lead,
  spokenLead,
  title,
  note,
  maxNoteLines,
  value,
  valueNote,
  onPress,
  trail,
  selected,
  expanded,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { backgroundColor: selected ? colors.tertiaryContainer : colors.surface }]}>
      <TouchableRipple
        role="button"
        aria-expanded={expanded}
        aria-label={[selected && t("common.selected"), spokenLead, title, value, valueNote, note]
          .filter(Boolean)
          .join(", ")}
        onPress={() => onPress()}
        style={styles.touch}
      >
        <View style={[styles.content, trail !== undefined && styles.beforeTrail]}>
          {lead}
          <View style={styles.texts}>
            <View style={styles.titles}>
              <Text variant="titleSmall">{title}</Text>
              {note !== undefined && <Note numberOfLines={maxNoteLines}>{note}</Note>}
            </View>
            {value !== undefined && (
              <View style={styles.values}>
                <Text variant="titleMedium">{value}</Text>
                {valueNote !== undefined && <Note>{valueNote}</Note>}
              </View>
            )}
          </View>
        </View>
      </TouchableRipple>
      {trail}
      {selected && <View style={[styles.edge, { backgroundColor: colors.tertiary }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: "row", alignItems: "center", borderRadius: CORNER, overflow: "hidden" },
  edge: { position: "absolute", top: 0, bottom: 0, width: SPACE.xs },
  touch: { flex: 1 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: TOUCH_TARGET + SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  beforeTrail: { paddingRight: 0 },
  texts: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.sm },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  values: { marginLeft: "auto", alignItems: "flex-end" },
});
