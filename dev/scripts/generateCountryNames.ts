// Writes the English and French country names. The source has no Kreyòl, so ht.json is edited directly.
import { writeFileSync } from 'node:fs';

import { getNames } from 'i18n-iso-countries';

for (const language of ['en', 'fr']) {
  // CLDR has the short everyday names ("Venezuela"); the ISO list supplies the codes.
  const displayNames = new Intl.DisplayNames(language, { type: 'region' });
  const countryCodes = Object.keys(getNames(language)).sort();
  const names = Object.fromEntries(countryCodes.map((code) => [code, displayNames.of(code)]));
  writeFileSync(`src/i18n/countries/${language}.json`, `${JSON.stringify(names, null, 2)}\n`);
}
