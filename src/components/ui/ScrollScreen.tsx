import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewInstance, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { BottomBar, useBottomBarInset } from './BottomBar';
import { Screen, type ScreenProps } from './Screen';
import { ScrollIntoViewContext, useScrollIntoView } from './scrollIntoView';
import { useRefreshControl } from './useRefreshControl';

// Keeps the error or hint under the focused input visible too.
const FOCUSED_INPUT_CLEARANCE = 56;

interface ScrollScreenProps extends Omit<ScreenProps, 'avoidKeyboard'> {
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function ScrollScreen({
  children,
  footer,
  onRefresh,
  contentStyle,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomBarInset = useBottomBarInset();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollIntoView = useScrollIntoView(scrollViewRef, contentRef, spacing.lg);

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={FOCUSED_INPUT_CLEARANCE + (footer ? footerHeight - bottomBarInset : 0)}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.container, !footer && { paddingBottom: insets.bottom }]}
      >
        <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomBarInset }}>
          <BottomBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </BottomBar>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
