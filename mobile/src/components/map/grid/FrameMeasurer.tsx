import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** Fills its parent and renders `children` once its size is known. */
export function FrameMeasurer({ children }: { children: (size: Size) => ReactNode }) {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen hidden under another one reports an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View testID="grid-map" className="absolute inset-0 overflow-hidden" onLayout={handleLayout}>
      {size && children(size)}
    </View>
  );
}
