import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** The size of a view and its `onLayout` handler. Until it is measured, the window's size. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size>(windowSize);

  const handleLayout = ({
    nativeEvent: { layout },
  }: LayoutChangeEvent): void => {
    // A hidden tab reports a size of zero.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  };

  return [size, handleLayout];
}
