import type { ReactElement } from 'react';

import { IconDisc, ListRow } from '@/components/ui';

import type { Locality } from '../types';

interface LocalityRowProps {
  locality: Locality;
  onSelect: (locality: Locality) => void;
}

export function LocalityRow({ locality, onSelect }: LocalityRowProps): ReactElement {
  return (
    <ListRow
      aria-label={locality.label}
      title={locality.title}
      subtitle={locality.subtitle}
      leading={<IconDisc icon="location-outline" size={40} />}
      chevron={false}
      onPress={() => onSelect(locality)}
    />
  );
}
