import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';
import { radii, sizes, spacing } from '@/theme';

const FIELD_HEIGHTS = [sizes.control, 120];

/** The shape that the editor, the review form and the verification form share. */
export function FormSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.form}>
      <Skeleton height={178} radius={radii.card} />
      {FIELD_HEIGHTS.map((height) => (
        <View key={height} style={styles.field}>
          <Skeleton width="35%" height={14} />
          <Skeleton height={height} radius={radii.control} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xl },
  field: { gap: spacing.sm },
});
