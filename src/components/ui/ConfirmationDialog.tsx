import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { create } from 'zustand';

import { createThemedStyles, MAX_CONTROL_FONT_SCALE, radii, spacing } from '@/theme';

import { Button } from './Button';
import { Overlay, OVERLAY_TRANSITION_MS } from './Overlay';
import { Text } from './Text';

interface ConfirmationOptions {
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmationStore = create<{ request: ConfirmationRequest | null }>(() => ({
  request: null,
}));

/** Shows a dialog and resolves to the user's answer. A newer request cancels an open one. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  cancelRequest();
  return new Promise((resolve) =>
    useConfirmationStore.setState({ request: { ...options, resolve } }),
  );
}

function resolveRequest(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}

function cancelRequest(): void {
  resolveRequest(false);
}

export function ConfirmationDialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const request = useConfirmationStore((state) => state.request);
  useEffect(() => cancelRequest, []);
  if (!request) return null;

  return (
    <Overlay role="alertdialog" label={request.title} onRequestClose={cancelRequest}>
      <Animated.View entering={FadeIn.duration(OVERLAY_TRANSITION_MS)} style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Text
            role="heading"
            variant="heading"
            align="center"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {request.title}
          </Text>
          <Text
            color="foregroundSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {request.message}
          </Text>
        </ScrollView>
        <View style={styles.actions}>
          <Button
            variant={request.destructive ? 'destructive' : 'primary'}
            label={request.confirmLabel}
            onPress={() => resolveRequest(true)}
          />
          <Button
            variant="secondary"
            label={request.cancelLabel ?? t('actions.cancel')}
            onPress={cancelRequest}
          />
        </View>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  dialog: {
    width: '90%',
    maxWidth: 330,
    maxHeight: '85%',
    margin: 'auto',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    overflow: 'hidden',
    ...shadows.raised,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xs,
  },
  actions: { gap: spacing.sm, padding: spacing.lg },
}));
