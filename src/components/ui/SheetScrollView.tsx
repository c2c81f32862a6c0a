import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ViewInstance,
} from 'react-native';

import { spacing } from '@/theme';

import { ScrollIntoViewContext, useScrollIntoView } from './scrollIntoView';

// Keeps the label above the focused input visible too.
const LABEL_CLEARANCE = spacing.xxl;

interface SheetScrollViewProps {
  /** Stays at the top while the content scrolls. */
  header: ReactElement;
  bottomInset: number;
  children: ReactNode;
}

export function SheetScrollView({
  header,
  bottomInset,
  children,
}: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<ViewInstance>(null);
  const viewportHeight = useRef(0);
  const scrollIntoView = useScrollIntoView(scrollViewRef, contentRef, LABEL_CLEARANCE);

  // The sheet shrinks when the keyboard opens, and iOS does not keep the focused input in view.
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewportHeight.current;
    viewportHeight.current = layout.height;
    if (hasShrunk) scrollIntoView(TextInput.State.currentlyFocusedInput());
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      testID="sheet-scroll-view"
      keyboardShouldPersistTaps="handled"
      stickyHeaderIndices={[0]}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      onLayout={handleLayout}
    >
      {header}
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
});
