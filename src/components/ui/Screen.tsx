import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme';

import { BottomBar, useBottomBarInset } from './BottomBar';

export interface ScreenProps {
  children: ReactNode;
  /** A `StackHeader` or `TabHeader`. */
  header?: ReactNode;
  /** The content of a fixed bottom bar, which stays above the keyboard. */
  footer?: ReactNode;
  /** Draws the content under the status bar. */
  edgeToEdge?: boolean;
  /** Draws the status bar area and the header as a bar with a divider. */
  headerBar?: boolean;
  /** Shrinks the content while the keyboard is open. A footer implies it. */
  avoidKeyboard?: boolean;
}

export function Screen({
  children,
  header,
  footer,
  edgeToEdge = false,
  headerBar = false,
  avoidKeyboard = Boolean(footer),
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomBarInset = useBottomBarInset();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidKeyboard}
      keyboardVerticalOffset={-bottomBarInset}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[headerBar && styles.headerBar, !edgeToEdge && { paddingTop: insets.top }]}>
        {header}
      </View>
      <View style={styles.content}>{children}</View>
      {footer ? <BottomBar>{footer}</BottomBar> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  headerBar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  content: { flex: 1 },
}));
