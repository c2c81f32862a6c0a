import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, getErrorMessage, setCurrentUser } from '@/api';
import { Banner, Button, requestConfirmation, showToast, Text } from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/theme';

import { copyText } from '../../lib/copyText';

const CODE_BLOCK_LENGTH = 4;

interface InviteCodePanelProps {
  code: string;
  isOwner: boolean;
}

export function InviteCodePanel({ code, isOwner }: InviteCodePanelProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const formattedCode = `${code.slice(0, CODE_BLOCK_LENGTH)} ${code.slice(CODE_BLOCK_LENGTH)}`;
  const spelledCode = [...code].join(' ');
  const { mutate: regenerateCode, isPending } = useMutation({
    mutationFn: () => api.post('/me/invite-code'),
    onSuccess: setCurrentUser,
    onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }),
  });

  async function confirmRegeneration(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.regenerateTitle'),
      message: t('settings.regenerateMessage'),
      confirmLabel: t('settings.regenerate'),
    });
    if (isConfirmed) regenerateCode();
  }

  return (
    <View style={styles.panel}>
      <View accessible aria-label={`${t('settings.yourCode')} ${spelledCode}`} style={styles.box}>
        <Text variant="caption" color="foregroundSecondary" align="center">
          {t('settings.yourCode')}
        </Text>
        <Text variant="title" color="accent" maxFontSizeMultiplier={1.2} style={styles.code}>
          {formattedCode}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          variant="tonal"
          size="compact"
          icon="copy-outline"
          label={t('common:actions.copy')}
          onPress={() => void copyText(formattedCode)}
          style={styles.action}
        />
        <Button
          variant="secondary"
          size="compact"
          icon="refresh"
          label={t('settings.regenerate')}
          loading={isPending}
          onPress={() => void confirmRegeneration()}
          style={styles.action}
        />
      </View>
      {isOwner && (
        <Banner tone="warning" icon="storefront-outline" message={t('settings.ownerNotice')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { gap: spacing.md, padding: spacing.lg },
  box: {
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  code: { letterSpacing: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
}));
