import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentUser } from '@/api';
import { Avatar, Icon, PressableScale, Text } from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/theme';

import type { ProfilePhoto } from '../hooks/useProfilePhoto';

interface PhotoPickerProps {
  photo: ProfilePhoto;
  displayName: string;
}

export function PhotoPicker({ photo, displayName }: PhotoPickerProps): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { id } = useCurrentUser();
  const { url, uploadProgress, choosePhoto } = photo;
  const label =
    uploadProgress === null
      ? t(url ? 'photo.change' : 'photo.add')
      : t('photo.uploading', { percent: Math.round(uploadProgress * 100) });

  return (
    <PressableScale
      aria-label={label}
      disabled={uploadProgress !== null}
      onPress={choosePhoto}
      style={styles.picker}
    >
      <View>
        <Avatar user={{ id, displayName, photoUrl: url }} size={96} />
        <View style={styles.cameraBadge}>
          <Icon name="camera" size={16} color="onAccent" />
        </View>
      </View>
      <Text variant="bodyStrong" color="accent" align="center">
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
  cameraBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: 7,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
