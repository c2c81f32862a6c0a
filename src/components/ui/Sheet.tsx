import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { BottomBar, useBottomBarInset } from './BottomBar';
import { IconButton } from './IconButton';
import { useSetFocusTarget } from './layerFocus';
import { Overlay, OVERLAY_TRANSITION_MS } from './Overlay';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

const FULL_SNAP_POINTS = ['100%'];

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  children: ReactNode;
  title?: string;
  footer?: ReactNode;
  size?: 'content' | 'full';
  /** False for a full sheet whose children include their own `SheetList`. */
  scrollable?: boolean;
}

export function Sheet({ visible, ...props }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  children,
  title,
  footer,
  size = 'content',
  scrollable = true,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomBarInset = useBottomBarInset();
  const sheetRef = useRef<BottomSheet>(null);
  const [swipeCloseCount, setSwipeCloseCount] = useState(0);
  const isFull = size === 'full' || !scrollable;
  const header = <SheetHeader title={title} onClose={onClose} />;

  // A sheet that is still mounted after a swipe was kept open by its owner, so it slides back.
  useEffect(() => {
    if (swipeCloseCount > 0) sheetRef.current?.snapToIndex(0);
  }, [swipeCloseCount]);

  function handleSwipeClose(): void {
    setSwipeCloseCount((count) => count + 1);
    onClose();
  }

  return (
    <Overlay label={title} onRequestClose={onClose}>
      <Animated.View
        exiting={SlideOutDown.duration(OVERLAY_TRANSITION_MS)}
        pointerEvents="box-none"
        style={styles.fill}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomBarInset}
          pointerEvents="box-none"
          style={styles.fill}
        >
          <View
            pointerEvents="box-none"
            style={[styles.fill, { marginTop: insets.top + spacing.md }]}
          >
            <BottomSheet
              ref={sheetRef}
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              enableDynamicSizing={!isFull}
              snapPoints={isFull ? FULL_SNAP_POINTS : undefined}
              enablePanDownToClose
              onClose={handleSwipeClose}
              handleComponent={SheetHandle}
              backgroundComponent={SheetBackground}
            >
              {scrollable ? (
                <SheetScrollView header={header} bottomInset={footer ? 0 : insets.bottom}>
                  {children}
                </SheetScrollView>
              ) : (
                <View style={styles.fill}>
                  {header}
                  {children}
                </View>
              )}
            </BottomSheet>
          </View>
          {footer ? <BottomBar>{footer}</BottomBar> : null}
        </KeyboardAvoidingView>
      </Animated.View>
    </Overlay>
  );
}

function SheetHeader({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const setFocusTarget = useSetFocusTarget();
  if (!title) return <View />;
  return (
    <View style={styles.header}>
      <Text
        ref={setFocusTarget}
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={1.4}
        style={styles.fill}
      >
        {title}
      </Text>
      <IconButton
        variant="plain"
        color="foregroundSecondary"
        icon="close"
        label={t('actions.close')}
        onPress={onClose}
      />
    </View>
  );
}

// The library's handle and background carry English accessibility labels.
function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 10,
    marginBottom: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    backgroundColor: colors.card,
  },
}));
