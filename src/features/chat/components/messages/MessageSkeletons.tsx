import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';
import { radii, spacing } from '@/theme';

const BUBBLES = [
  { width: '62%', height: 64, isOwn: false },
  { width: '48%', height: 40, isOwn: true },
  { width: '70%', height: 84, isOwn: true },
  { width: '40%', height: 40, isOwn: false },
  { width: '66%', height: 64, isOwn: false },
  { width: '54%', height: 40, isOwn: true },
] as const;

export function MessageSkeletons(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      {BUBBLES.map(({ isOwn, ...size }, index) => (
        <Skeleton key={index} {...size} radius={radii.bubble} style={isOwn && styles.own} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm },
  own: { alignSelf: 'flex-end' },
});
