export const settings = {
  title: 'Settings',
  language: 'Language',
  appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  privacy: {
    title: 'Privacy',
    chatVisible: 'Chat visibility',
    chatVisibleDescription: 'Appear in Active nearby, and let members see when you are online.',
    blockedUsers: 'Blocked members',
  },
  account: { title: 'Account', emailConfirmed: 'Email confirmed' },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    mission:
      '“Kote nou” means “our place”: Haitian businesses and their community, at home and in the diaspora.',
    legal: 'Rules and privacy',
    credits: 'Data credits',
    geoNames: 'Place names and postal codes, adapted',
    simpleMaps: 'World cities, adapted',
    license: 'License of the place data',
    map: 'Maps © Mapbox and OpenStreetMap',
    translations: 'Translations were written by an AI model.',
  },
  legal: {
    terms: 'Terms of use',
    privacy: 'Privacy policy',
    'community-standards': 'Community standards',
    'account-deletion': 'How deletion works',
  },
} as const;
