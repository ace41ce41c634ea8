import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { useTheme } from "react-native-paper";
import { ICON } from "@/constants/layout";
import type { IconName } from "@/data/prompts";

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the text or label beside an icon carries its meaning. */
export function Icon({ name, size = ICON.md, color }: Props): ReactNode {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={color ?? colors.onSurfaceVariant} aria-hidden />;
}
