import { useMemo, type ReactElement } from 'react';

import { Select } from '@/components/ui';
import { parseMinuteOfDay } from '@/features/listings';
import { useFormatters } from '@/i18n';

const QUARTER_HOUR_TIMES = Array.from({ length: 24 }, (_, hour) =>
  String(hour).padStart(2, '0'),
).flatMap((hour) => ['00', '15', '30', '45'].map((minute) => `${hour}:${minute}`));

interface TimeSelectProps {
  label: string;
  /** "HH:MM". */
  value: string;
  onChange: (value: string) => void;
}

export function TimeSelect({ label, value, onChange }: TimeSelectProps): ReactElement {
  const { formatTimeOfDay } = useFormatters();
  const options = useMemo(
    () =>
      [...new Set([...QUARTER_HOUR_TIMES, value])].sort().map((time) => ({
        value: time,
        label: formatTimeOfDay(parseMinuteOfDay(time)),
      })),
    [formatTimeOfDay, value],
  );
  return (
    <Select
      label={label}
      options={options}
      value={value}
      onChange={(time) => onChange(time ?? value)}
    />
  );
}
