import type { components } from '@/api/schema';

type Hours = components['schemas']['Hours'];

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

function buildHours(days: number[], ...periods: [opens: string, closes: string][]): Hours {
  const intervals = days.flatMap((day) =>
    periods.map(([opens, closes]) => ({ day, opens, closes })),
  );
  return { byAppointment: false, intervals };
}

export const SCHEDULES = {
  alwaysOpen: buildHours(EVERY_DAY, ['00:00', '00:00']),
  bakery: buildHours(EVERY_DAY, ['06:00', '15:00']),
  byAppointment: { byAppointment: true, intervals: [] },
  lateNight: buildHours(EVERY_DAY, ['11:00', '02:00']),
  office: buildHours([1, 2, 3, 4, 5], ['09:00', '17:00']),
  restaurant: buildHours(EVERY_DAY, ['11:00', '22:00']),
  salon: buildHours([2, 3, 4, 5, 6], ['09:30', '20:00']),
  shop: buildHours([1, 2, 3, 4, 5, 6], ['08:00', '19:00']),
  split: buildHours([2, 3, 4, 5, 6, 7], ['12:00', '14:30'], ['19:00', '23:00']),
} satisfies Record<string, Hours>;
