import { randomUUID } from 'expo-crypto';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Schemas } from '@/api';
import type { Listing } from '@/features/listings';
import { getFormatters, i18n } from '@/i18n';
import { createTextSchema } from '@/lib/validation';

import { expandSchedules, groupIntervals, type Schedule } from './schedules';

export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 8;

export type ListingInput = Schemas['ListingInput'];

/** A choice that starts as null and is required on submit. */
function createChoiceSchema<Value>(getMessage: () => string): z.ZodType<Value, Value | null> {
  return z.custom<Value>((value) => value !== null, { error: getMessage });
}

// The server parses links and phone numbers and detects overlapping hours. Its field errors
// carry the names of this schema, so they appear under the same fields.
const phoneSchema = createTextSchema({ max: 40 });
const urlSchema = createTextSchema({ max: 500 });

export const listingFormSchema = z
  .object({
    requestId: z.string().optional(),
    name: createTextSchema({ min: 2, max: 80 }),
    category: createChoiceSchema<Listing['category']>(() =>
      i18n.t('listingEditor:about.categoryRequired'),
    ),
    affiliation: createChoiceSchema<Listing['affiliation']>(() =>
      i18n.t('listingEditor:about.affiliationRequired'),
    ),
    description: createTextSchema({ max: MAX_DESCRIPTION_LENGTH }),
    address: createTextSchema({ min: 2, max: 200 }),
    addressHidden: z.boolean(),
    localityId: createChoiceSchema<number>(() => i18n.t('listingEditor:location.localityRequired')),
    localityLabel: z.object({ title: z.string(), subtitle: z.string() }),
    lat: z.number(),
    lng: z.number(),
    hours: z
      .custom<Schedule[]>()
      .refine((schedules) => schedules.every(({ days }) => days.length > 0), {
        error: () => i18n.t('listingEditor:hours.daysRequired'),
      }),
    byAppointment: z.boolean(),
    phone: phoneSchema,
    whatsapp: phoneSchema,
    bookingUrl: urlSchema,
    orderUrl: urlSchema,
    inquiryUrl: urlSchema,
  })
  .transform(({ localityLabel, hours, byAppointment, ...fields }): ListingInput => ({
    ...fields,
    hours: { byAppointment, intervals: expandSchedules(hours) },
  }));

export type ListingFormValues = z.input<typeof listingFormSchema>;
export type ListingForm = UseFormReturn<ListingFormValues, unknown, ListingInput>;

export interface ListingSectionProps {
  form: ListingForm;
}

function formatLocalityLabel({
  neighborhood,
  city,
  region,
  country,
}: Listing): ListingFormValues['localityLabel'] {
  const { formatCountry, formatPlace } = getFormatters();
  const names = [neighborhood, city, region].flatMap((name) =>
    name ? formatPlace(name, country) : [],
  );
  const [title, ...largerAreas] = new Set([...names, formatCountry(country)]);
  return { title: title ?? city, subtitle: largerAreas.join(', ') };
}

/** The values of an existing listing, or those of an empty form. */
export function createFormValues(
  listing?: Listing,
  requestId: string = randomUUID(),
): ListingFormValues {
  return {
    // The server creates one listing for each requestId, so a retry makes no duplicate.
    requestId: listing ? undefined : requestId,
    name: listing?.name ?? '',
    category: listing?.category ?? null,
    affiliation: listing?.affiliation ?? null,
    description: listing?.description ?? '',
    address: listing?.address ?? '',
    addressHidden: listing?.addressHidden ?? false,
    localityId: listing?.localityId ?? null,
    localityLabel: listing ? formatLocalityLabel(listing) : { title: '', subtitle: '' },
    lat: listing?.lat ?? 0,
    lng: listing?.lng ?? 0,
    hours: groupIntervals(listing?.hours?.intervals ?? []),
    byAppointment: listing?.hours?.byAppointment ?? false,
    phone: listing?.phone ?? '',
    whatsapp: listing?.whatsapp ?? '',
    bookingUrl: listing?.bookingUrl ?? '',
    orderUrl: listing?.orderUrl ?? '',
    inquiryUrl: listing?.inquiryUrl ?? '',
  };
}
