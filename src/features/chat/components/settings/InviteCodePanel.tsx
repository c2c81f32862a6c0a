import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, setCurrentUser } from '@/api';
import { Banner, Button, confirmAndRun, Text } from '@/components/ui';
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

  async function confirmRegeneration(): Promise<void> {
    const confirmation = {
      title: t('settings.regenerateTitle'),
      message: t('settings.regenerateMessage'),
      confirmLabel: t('settings.regenerate'),
    };
    await confirmAndRun(confirmation, () => api.post('/me/invite-code').then(setCurrentUser));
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
