import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api';
import { Avatar, Button, Sheet, Text, TextField } from '@/components/ui';
import { spacing, useIsLargeText } from '@/theme';

import { startDirectChat } from '../api/conversations';
import { hideInvitePrompt, type InvitePrompt } from '../store/invitePromptStore';

export function InviteCodeSheet({ user, onStarted }: InvitePrompt): ReactElement {
  const { t } = useTranslation('chat');
  const isLargeText = useIsLargeText();
  const [inviteCode, setInviteCode] = useState('');
  const { mutate, isPending, error } = useMutation({ mutationFn: startDirectChat });
  const isEmpty = inviteCode.trim() === '';

  function submitCode(): void {
    if (isEmpty || isPending) return;
    mutate(
      { userId: user.id, inviteCode },
      {
        onSuccess: ({ id }) => {
          hideInvitePrompt();
          onStarted(id);
        },
      },
    );
  }

  return (
    <Sheet
      visible
      title={t('invitePrompt.title')}
      onClose={hideInvitePrompt}
      footer={
        <Button
          label={t('invitePrompt.submit')}
          loading={isPending}
          disabled={isEmpty}
          onPress={submitCode}
        />
      }
    >
      <View style={styles.explanation}>
        {!isLargeText && <Avatar user={user} size={52} />}
        <Text color="foregroundSecondary" style={styles.text}>
          {t('invitePrompt.message', { name: user.displayName })}
        </Text>
      </View>
      <TextField
        label={t('invitePrompt.label')}
        icon="key-outline"
        value={inviteCode}
        onChangeText={setInviteCode}
        error={error ? getErrorMessage(error) : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitCode}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
