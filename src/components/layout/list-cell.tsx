import { type ReactElement, useLayoutEffect, useRef } from "react";

import type { ViewProps } from "react-native";

import { PlainView } from "@/components/ui/plain-view";

/**
 * A FlashList cell that drops a layout event which arrives after the cell was removed or recycled.
 * FlashList throws on such an event when the list has meanwhile become shorter than the cell's index.
 */
export function ListCell({
  onLayout,
  index: _index,
  ...props
}: ViewProps & { index: number }): ReactElement {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return <PlainView {...props} onLayout={(event) => currentHandler.current?.(event)} />;
}
