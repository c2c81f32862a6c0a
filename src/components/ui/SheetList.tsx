import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A FlashList whose scrolling cooperates with the enclosing sheet's swipe gesture. */
export function SheetList<Item>({
  contentContainerStyle,
  ...props
}: FlashListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
      contentContainerStyle={[{ paddingBottom: insets.bottom }, contentContainerStyle]}
      renderScrollComponent={renderScrollComponent}
    />
  );
}
