import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { FormError } from '@/features/auth';
import { spacing } from '@/theme';

import type { ProfileForm } from '../hooks/useProfileForm';

/** The profile form's footer. A failure is shown here, where no scroll position hides it. */
export function ProfileSubmit({ form, label }: { form: ProfileForm; label: string }): ReactElement {
  return (
    <View style={styles.footer}>
      <FormError control={form.control} />
      <Button label={label} loading={form.isSubmitting} onPress={form.submitForm} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
});
