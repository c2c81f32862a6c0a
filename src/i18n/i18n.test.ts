import { getLocales, type Locale } from 'expo-localization';

import enCountries from './countries/en.json';
import htCountries from './countries/ht.json';
import { getFormatters, getLanguage, i18n, restoreLanguage, setLanguage } from './index';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { ht } from './locales/ht';

function setDeviceLanguages(...languageCodes: string[]): void {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));
  jest.mocked(getLocales).mockReturnValue(locales as [Locale]);
}

/** Lists "key: placeholder" for every placeholder but `count`, which a singular may leave out. */
function listPlaceholders(resource: object | string, key = ''): string[] {
  if (typeof resource !== 'string') {
    return Object.entries(resource).flatMap(([name, child]) =>
      listPlaceholders(child, `${key}.${name}`),
    );
  }
  const names = [...resource.matchAll(/\{\{(\w+)/g)].map((match) => match[1]);
  return names.filter((name) => name !== 'count').map((name) => `${key}: ${name}`);
}

describe('translations', () => {
  test.each([
    ['fr', fr],
    ['ht', ht],
  ])('%s has the placeholders of the English text', (_language, resources) => {
    expect(new Set(listPlaceholders(resources))).toEqual(new Set(listPlaceholders(en)));
  });

  test.each([
    ['en', 0, 'other'],
    ['en', 1, 'one'],
    ['fr', 0, 'one'],
    ['fr', 2, 'other'],
    ['fr', 1_000_000, 'other'],
    ['ht', 1, 'one'],
    ['ht', 2, 'other'],
  ])('in %s, a count of %d takes the plural form "%s"', (language, count, expectedCategory) => {
    expect(new Intl.PluralRules(language).select(count)).toBe(expectedCategory);
  });

  test('French has no breaking space before high punctuation or inside guillemets', () => {
    expect(JSON.stringify(fr).match(/\S* [:;?!»]|« \S*/g)).toBeNull();
  });

  test('every country has a Kreyòl name', () => {
    expect(Object.keys(htCountries)).toEqual(Object.keys(enCountries));
  });
});

describe('restoreLanguage', () => {
  test('starts from the first supported device language', async () => {
    setDeviceLanguages('es', 'ht', 'fr');

    await restoreLanguage();

    expect(getLanguage()).toBe('ht');
  });

  test('prefers the stored language to the device language', async () => {
    setDeviceLanguages('ht');
    await setLanguage('fr');
    await i18n.changeLanguage('en');

    await restoreLanguage();

    expect(getLanguage()).toBe('fr');
  });
});

describe('formatters', () => {
  const now = new Date(2026, 5, 3, 15, 4);

  beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(now.getTime()));
  afterEach(() => jest.mocked(Date.now).mockRestore());

  test.each([
    ['en', 'June 3, 2026'],
    ['fr', '3 juin 2026'],
    ['ht', '3 jen 2026'],
  ] as const)('formatDate in %s gives %s', (language, expectedText) => {
    expect(getFormatters(language).formatDate(now)).toBe(expectedText);
  });

  test.each([
    ['en', 120, '2 AM'],
    ['en', 1290, '9:30 PM'],
    ['ht', 1140, '19:00'],
  ] as const)(
    'formatTimeOfDay in %s writes minute %d as %s',
    (language, minuteOfDay, expectedText) => {
      expect(getFormatters(language).formatTimeOfDay(minuteOfDay)).toBe(expectedText);
    },
  );

  test.each([
    ['à l’instant', new Date(2026, 5, 3, 15, 6)],
    ['il y a 5\u00a0min', new Date(2026, 5, 3, 14, 59)],
    ['il y a 2\u00a0h', new Date(2026, 5, 3, 13, 0)],
    ['hier', new Date(2026, 5, 2, 9, 0)],
    ['il y a 3 jours', new Date(2026, 4, 31, 9, 0)],
    ['2 mai', new Date(2026, 4, 2)],
    ['2 mai 2025', new Date(2025, 4, 2)],
  ])('formatRelativeTime gives "%s"', (expectedText, timestamp) => {
    expect(getFormatters('fr').formatRelativeTime(timestamp)).toBe(expectedText);
  });

  test.each([
    ['09:20', new Date(2026, 5, 3, 9, 20)],
    ['Yè', new Date(2026, 5, 2, 23, 59)],
    ['Lendi', new Date(2026, 5, 1)],
    ['27 me', new Date(2026, 4, 27)],
  ])('formatTimeOrDay gives "%s"', (expectedText, timestamp) => {
    expect(getFormatters('ht').formatTimeOrDay(timestamp)).toBe(expectedText);
  });

  test.each([
    ['en', '4.5'],
    ['fr', '4,5'],
    ['ht', '4,5'],
  ] as const)('formatNumber in %s gives %s', (language, expectedText) => {
    expect(getFormatters(language).formatNumber(4.5, 1)).toBe(expectedText);
  });

  test.each([
    ['en', 'United States'],
    ['fr', 'États-Unis'],
    ['ht', 'Etazini'],
  ] as const)('formatCountry in %s gives %s', (language, expectedName) => {
    expect(getFormatters(language).formatCountry('US')).toBe(expectedName);
  });

  test.each([
    ['en', 'Pétion-Ville', 'HT', 'Pétion-Ville'],
    ['ht', 'Pétion-Ville', 'HT', 'Petyonvil'],
    ['fr', 'Geneva', 'CH', 'Genève'],
    ['fr', 'Geneva', 'US', 'Geneva'],
  ] as const)('formatPlace in %s gives %s, %s as %s', (language, name, country, expectedName) => {
    expect(getFormatters(language).formatPlace(name, country)).toBe(expectedName);
  });
});
