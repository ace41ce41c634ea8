import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

interface UniformRowLayout {
  /** The height of the tallest row so far. Every row must use it as its minimum height. */
  rowHeight: number;
  onRowLayout: (event: LayoutChangeEvent) => void;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
  /** Undefined until the first row has been measured. */
  getItemLayout?: (data: unknown, index: number) => { length: number; offset: number; index: number };
}

/**
 * Gives a virtualized list exact row offsets at any font scale. The list's own estimates ignore the header's height,
 * which leaves the viewport blank after a fast scroll.
 */
export function useUniformRowLayout(paddingTop: number): UniformRowLayout {
  const [headerHeight, setHeaderHeight] = useState(0);
  const [rowHeight, setRowHeight] = useState(0);

  function onRowLayout({ nativeEvent }: LayoutChangeEvent): void {
    const height = Math.round(nativeEvent.layout.height);
    setRowHeight((current) => Math.max(current, height));
  }

  const getItemLayout: UniformRowLayout["getItemLayout"] = (_data, index) => ({
    length: rowHeight,
    offset: paddingTop + headerHeight + index * rowHeight,
    index,
  });

  return {
    rowHeight,
    onRowLayout,
    onHeaderLayout: ({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height),
    getItemLayout: rowHeight > 0 ? getItemLayout : undefined,
  };
}
