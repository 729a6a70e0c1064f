import { useFlashListContext } from '@shopify/flash-list';
import type { ComponentProps } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

/**
 * Holds one row. A row's size is reported a moment after it is drawn, and FlashList throws
 * "index out of bounds, not enough layouts" when the list has become shorter in between.
 */
export function Cell({
  index,
  onLayout,
  ...rest
}: ComponentProps<typeof View> & { index: number }) {
  const list = useFlashListContext();
  function report(event: LayoutChangeEvent) {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  }
  return <View {...rest} onLayout={report} />;
}
