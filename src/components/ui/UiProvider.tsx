import { PortalProvider } from '@gorhom/portal';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { MenuProvider } from 'react-native-popup-menu';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles, ReducedMotionProvider, useTheme } from '@/theme';

import { ActionSheetHost } from './ActionSheet';
import { ConfirmationDialogHost } from './ConfirmationDialog';
import { LayerFocusContext, useLayerFocus } from './layerFocus';
import { useHasOpenOverlay } from './overlayStack';
import { ToastViewport } from './Toast';

/** Overlay content renders here, so every context that it reads must be above this provider. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ReducedMotionProvider>
        <KeyboardProvider>
          <MenuProvider backHandler SafeAreaComponent={SafeAreaView}>
            <PortalProvider>
              <AppContent>{children}</AppContent>
              <ActionSheetHost />
              <ConfirmationDialogHost />
            </PortalProvider>
          </MenuProvider>
          <ToastViewport />
        </KeyboardProvider>
      </ReducedMotionProvider>
    </GestureHandlerRootView>
  );
}

// Hiding the content keeps the screen reader's focus inside the open overlay on both platforms.
function AppContent({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const hasOpenOverlay = useHasOpenOverlay();
  const setFocusTarget = useLayerFocus(!hasOpenOverlay);
  return (
    <View aria-hidden={hasOpenOverlay} collapsable={false} style={styles.root}>
      <LayerFocusContext value={setFocusTarget}>{children}</LayerFocusContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
