import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, PressableScale, Text } from '@/components/ui';
import { useFormatters } from '@/i18n';

import { useOpeningSummary } from '../../hooks/useOpeningSummary';
import type { ListingSummary } from '../../types';
import { OpeningText } from '../OpeningText';
import { detailRowStyles } from './detailRowStyles';
import { WeekSchedule } from './WeekSchedule';

export function HoursRow({ listing }: { listing: ListingSummary }): ReactElement {
  const { t } = useTranslation('listings');
  const opening = useOpeningSummary(listing);
  const [isExpanded, setIsExpanded] = useState(false);
  const { hours } = listing;
  const city = useFormatters().formatPlace(listing.city, listing.country);

  const summary = (
    <>
      <Icon name="time-outline" size={22} color="foregroundSecondary" />
      <View style={detailRowStyles.text}>
        {opening ? (
          <OpeningText opening={opening} variant="body" />
        ) : (
          <Text color="foregroundSecondary">{t(hours ? 'hours.title' : 'hours.unknown')}</Text>
        )}
      </View>
    </>
  );

  if (!hours?.intervals.length) return <View style={detailRowStyles.row}>{summary}</View>;
  return (
    <View>
      <PressableScale
        feedback="highlight"
        aria-expanded={isExpanded}
        accessibilityHint={t('hours.title')}
        onPress={() => setIsExpanded(!isExpanded)}
        style={detailRowStyles.row}
      >
        {summary}
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={18}
          color="foregroundSecondary"
        />
      </PressableScale>
      {isExpanded && <WeekSchedule hours={hours} timeZone={listing.timeZone} city={city} />}
    </View>
  );
}
