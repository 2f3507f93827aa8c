import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

interface LayoutWidth {
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Measures a view. The first frame assumes the window's width less `horizontalInset` a side. */
export function useLayoutWidth(horizontalInset: number): LayoutWidth {
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth - 2 * horizontalInset);

  function updateWidth({ nativeEvent }: LayoutChangeEvent): void {
    // A view in a covered screen can report no width.
    if (nativeEvent.layout.width > 0) {
      setWidth(nativeEvent.layout.width);
    }
  }

  return { width, onLayout: updateWidth };
}
