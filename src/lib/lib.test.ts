import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { i18n } from '@/i18n';

import { isNewerVersion } from './appVersion';
import { getDraft, MAX_DRAFT_COUNT, restoreDrafts, saveDraft } from './drafts';
import { createListingLink, parseListingLink } from './listingLink';
import { countCharacters, foldText } from './text';
import { clearUserData, registerUserDataReset } from './userData';
import { createTextSchema, emailSchema } from './validation';

describe('text', () => {
  test('countCharacters counts code points after trimming and NFC', () => {
    expect(countCharacters('  kwafe\u0300 😀 ')).toBe(7);
  });

  test('countCharacters is the same for composed and decomposed input', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(countCharacters(text.normalize('NFD'))).toBe(countCharacters(text));
    });

    fc.assert(property, { seed: 1804 });
  });

  test('foldText removes accents, case, hyphens and extra spaces', () => {
    expect(foldText('  Cap-Haïtien   L’Œuvre ')).toBe("cap haitien l'oeuvre");
  });
});

describe('validation', () => {
  const nameSchema = createTextSchema({ min: 2, max: 5 });

  test('createTextSchema outputs normalized text', () => {
    expect(nameSchema.parse(' kwafe\u0300 ')).toBe('kwafè');
  });

  test.each([
    ['  ', 'Fill in this field.'],
    ['😀', 'Use at least 2 characters.'],
    ['Nadège', 'Use at most 5 characters.'],
  ])('createTextSchema refuses "%s" with "%s"', (text, expectedMessage) => {
    expect(nameSchema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
  });

  test('messages follow a language change', async () => {
    await i18n.changeLanguage('ht');

    expect(nameSchema.safeParse('a').error?.issues[0]?.message).toBe('Mete omwen 2 karaktè.');
  });

  test('emailSchema trims and lowercases', () => {
    expect(emailSchema.parse(' Rose@Example.com ')).toBe('rose@example.com');
  });
});

describe('drafts', () => {
  test('a draft is restored from storage', async () => {
    saveDraft('review:7', { stars: 4 });
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    await clearUserData();
    await AsyncStorage.multiSet(entries as [string, string][]);

    await restoreDrafts();

    expect(getDraft('review:7')).toEqual({ stars: 4 });
  });

  test('the least recently edited draft is evicted at the limit', () => {
    for (let index = 0; index < MAX_DRAFT_COUNT; index += 1) saveDraft(`chat:${index}`, 'Bonjou');
    saveDraft('chat:0', 'Bonswa');

    saveDraft('thread', 'Kesyon');

    expect([getDraft('chat:0'), getDraft('chat:1')]).toEqual(['Bonswa', undefined]);
  });
});

test('clearUserData erases the storage when a reset throws', async () => {
  saveDraft('thread', 'Bonjou');
  const unregisterReset = registerUserDataReset(() => {
    throw new Error('file is locked');
  });

  await clearUserData().finally(unregisterReset);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

describe('listing links', () => {
  test('parseListingLink reads the id that createListingLink wrote', () => {
    expect(parseListingLink(createListingLink(42))).toBe(42);
  });

  test.each(['kotenou://listings/', 'kotenou://listings/4x', 'kotenou://settings'])(
    'parseListingLink returns null for %s',
    (url) => {
      expect(parseListingLink(url)).toBeNull();
    },
  );
});

test.each([
  ['1.10.0', '1.9.0', true],
  ['1.0.0', null, true],
  ['1.0.0', '1.0.0', false],
  ['1.2.9', '1.3.0', false],
])('isNewerVersion(%s, %s) is %s', (version, baseline, expectedResult) => {
  expect(isNewerVersion(version, baseline)).toBe(expectedResult);
});
