import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { create } from 'zustand';

import { createThemedStyles, MAX_CONTROL_FONT_SCALE, radii, spacing } from '@/theme';

import { Button } from './Button';
import { useSetFocusTarget } from './layerFocus';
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

interface ConfirmationRequest {
  options: ConfirmationOptions;
  resolve: (isConfirmed: boolean) => void;
  isConfirmed: boolean;
}

const useConfirmationStore = create<{ request: ConfirmationRequest | null }>(() => ({
  request: null,
}));

/**
 * Shows a dialog and resolves to the user's answer. A newer request cancels an open one. After a
 * confirmation, the dialog shows progress until `action` settles; its failure rejects the promise.
 */
export async function requestConfirmation(
  options: ConfirmationOptions,
  action?: () => Promise<unknown>,
): Promise<boolean> {
  closeDialog();
  const isConfirmed = await new Promise<boolean>((resolve) =>
    useConfirmationStore.setState({ request: { options, resolve, isConfirmed: false } }),
  );
  if (!isConfirmed) return false;

  try {
    await action?.();
    return true;
  } finally {
    if (useConfirmationStore.getState().request?.options === options) closeDialog();
  }
}

function confirmRequest(request: ConfirmationRequest): void {
  request.resolve(true);
  useConfirmationStore.setState({ request: { ...request, isConfirmed: true } });
}

/** Declines an unanswered request. A confirmed request's action continues. */
function closeDialog(): void {
  useConfirmationStore.getState().request?.resolve(false);
  useConfirmationStore.setState({ request: null });
}

export function ConfirmationDialogHost(): ReactElement | null {
  const request = useConfirmationStore((state) => state.request);
  useEffect(() => closeDialog, []);
  if (!request) return null;

  return (
    <Overlay role="alertdialog" label={request.options.title} onRequestClose={closeDialog}>
      <ConfirmationDialog request={request} />
    </Overlay>
  );
}

function ConfirmationDialog({ request }: { request: ConfirmationRequest }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const setFocusTarget = useSetFocusTarget();
  const { options, isConfirmed } = request;

  return (
    <Animated.View entering={FadeIn.duration(OVERLAY_TRANSITION_MS)} style={styles.dialog}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Text
          ref={setFocusTarget}
          role="heading"
          variant="heading"
          align="center"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {options.title}
        </Text>
        <Text
          color="foregroundSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {options.message}
        </Text>
      </ScrollView>
      <View style={styles.actions}>
        <Button
          variant={options.destructive ? 'destructive' : 'primary'}
          label={options.confirmLabel}
          loading={isConfirmed}
          onPress={() => confirmRequest(request)}
        />
        <Button
          variant="secondary"
          label={options.cancelLabel ?? t('actions.cancel')}
          disabled={isConfirmed}
          onPress={closeDialog}
        />
      </View>
    </Animated.View>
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
