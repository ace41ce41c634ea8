import type { ReactNode } from "react";
import { useTheme } from "react-native-paper";
import { Circle, Path, Rect, Svg } from "react-native-svg";
import { MARK } from "@/constants/mark";

export function Mark({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`} aria-hidden>
      <Rect width={MARK.size} height={MARK.size} rx={MARK.corner} fill={colors.primary} />
      <Path d={MARK.contours} fill="none" stroke={colors.onPrimary} strokeWidth={MARK.stroke} />
      <Circle {...MARK.dot} fill={colors.onPrimary} />
    </Svg>
  );
}
