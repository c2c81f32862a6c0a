import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentUser } from '@/api';
import { Avatar, CoverStrip, Icon, PressableScale, Text } from '@/components/ui';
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
    <View>
      <CoverStrip seed={id.charCodeAt(0)} style={styles.cover} />
      <PressableScale
        aria-label={label}
        disabled={uploadProgress !== null}
        onPress={choosePhoto}
        style={styles.picker}
      >
        <View style={styles.avatarRing}>
          <Avatar user={{ id, displayName, photoUrl: url }} size={88} />
          <View style={styles.cameraBadge}>
            <Icon name="camera" size={16} color="onAccent" />
          </View>
        </View>
        <Text variant="bodyStrong" color="accent" align="center">
          {label}
        </Text>
      </PressableScale>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { position: 'absolute', borderRadius: radii.bubble },
  picker: { alignSelf: 'center', alignItems: 'center', gap: spacing.xs, marginTop: spacing.md },
  avatarRing: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.background },
  cameraBadge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 7,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
