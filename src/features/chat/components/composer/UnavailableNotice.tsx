import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomBar, Button, Text } from '@/components/ui';
import { spacing } from '@/theme';

import { usePeerActions } from '../../hooks/usePeerActions';
import type { Conversation } from '../../types';

/** Replaces the composer. It gives no reason, since a block must not be revealed. */
export function UnavailableNotice({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation('chat');
  const actions = usePeerActions(conversation);
  return (
    <BottomBar>
      <Text color="foregroundSecondary" align="center" maxFontSizeMultiplier={1.4}>
        {t('direct.unavailable')}
      </Text>
      <View style={styles.actions}>
        {actions.map(({ label, icon, onPress }) => (
          <Button
            key={label}
            variant="secondary"
            size="compact"
            icon={icon}
            label={label}
            onPress={onPress}
            style={styles.action}
          />
        ))}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
