import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii } from '@/theme';

const MIN_VISIBLE_PERCENT = 6;

interface UploadProgressProps {
  /** The name of the file, for screen readers. */
  label: string;
  progress: number;
}

export function UploadProgress({ label, progress }: UploadProgressProps): ReactElement {
  const { t } = useTranslation('uploads');
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('uploading', { name: label })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${Math.max(percent, MIN_VISIBLE_PERCENT)}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
