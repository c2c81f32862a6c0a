import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import { useIsLargeText } from '@/theme';

import type { OpeningSummary } from '../hooks/useOpeningSummary';

interface OpeningTextProps {
  opening: OpeningSummary;
  variant?: 'caption' | 'body';
}

export function OpeningText({ opening, variant = 'caption' }: OpeningTextProps): ReactElement {
  const separator = useIsLargeText() ? '\n' : ' · ';
  return (
    <Text variant={variant} color={variant === 'body' ? 'foreground' : 'foregroundSecondary'}>
      <Text variant={`${variant}Strong`} color={opening.color}>
        {opening.label}
      </Text>
      {opening.detail ? separator + opening.detail : null}
    </Text>
  );
}
