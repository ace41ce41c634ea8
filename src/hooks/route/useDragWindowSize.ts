import { useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import type { ReorderableListProps } from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";

/** In viewport heights. A small window keeps edits cheap. */
const IDLE_WINDOW_SIZE = 3;

type DragWindowProps = Pick<
  ReorderableListProps<unknown>,
  "windowSize" | "onDragStart" | "onIndexChange" | "onDragEnd"
>;

/** Grows the list's render window with the drag distance in rows, so the dragged row is never unmounted. */
export function useDragWindowSize(): DragWindowProps {
  const startIndex = useSharedValue(0);
  const [rowDistance, setRowDistance] = useState(0);
  return {
    windowSize: IDLE_WINDOW_SIZE + rowDistance,
    onDragStart: ({ index }) => {
      "worklet";
      startIndex.set(index);
    },
    onIndexChange: ({ index }) => {
      "worklet";
      scheduleOnRN(setRowDistance, Math.abs(index - startIndex.get()));
    },
    onDragEnd: () => {
      "worklet";
      scheduleOnRN(setRowDistance, 0);
    },
  };
}
