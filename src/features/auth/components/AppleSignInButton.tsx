import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasErrorCode } from '@/api';
import { Banner, Button } from '@/components/ui';
import { useServices } from '@/services';

import { signInWithApple } from '../api/signInWithApple';

/** Renders nothing where Sign in with Apple is unavailable. */
export function AppleSignInButton(): ReactElement | null {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { appleSignIn } = useServices();
  const [isAvailable, setIsAvailable] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => signInWithApple(appleSignIn),
  });

  useEffect(() => {
    void appleSignIn.isAvailable().then(setIsAvailable);
  }, [appleSignIn]);

  if (!isAvailable) return null;

  // A password reset confirms the address, after which the Apple account can be linked.
  const resetAction = hasErrorCode(error, 'apple_link_refused')
    ? {
        label: t('forgotPassword.title'),
        onPress: (): void => navigation.navigate('ForgotPassword'),
      }
    : undefined;

  return (
    <>
      {isPending ? (
        <Button variant="secondary" label={t('apple.signingIn')} loading onPress={mutate} />
      ) : (
        <appleSignIn.Button onPress={() => mutate()} />
      )}
      {error && <Banner tone="error" message={getErrorMessage(error)} action={resetAction} />}
    </>
  );
}
