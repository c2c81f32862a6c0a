import type { ReactElement } from 'react';

import { IconDisc, ListRow } from '@/components/ui';
import { foldText } from '@/lib/text';
import { useIsLargeText } from '@/theme';

import type { Locality } from '../types';

interface LocalityRowProps {
  locality: Locality;
  onSelect: (locality: Locality) => void;
}

/** "Miyami (Miami)": with its translated name alone, a city is mistaken for a smaller namesake. */
function formatTitle({ title, neighborhood, city }: Locality): string {
  const localName = neighborhood ?? city;
  return foldText(title) === foldText(localName) ? title : `${title} (${localName})`;
}

export function LocalityRow({ locality, onSelect }: LocalityRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      aria-label={locality.label}
      title={formatTitle(locality)}
      subtitle={locality.subtitle}
      leading={!isLargeText && <IconDisc icon="location-outline" size={40} />}
      chevron={false}
      onPress={() => onSelect(locality)}
    />
  );
}
