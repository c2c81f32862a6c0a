import type { Language } from '@/i18n/languages';

export interface MemberDefinition {
  displayName: string;
  email: string;
  /** A GET /geocode query whose first result is the member's home city. */
  homeCity: string;
  language: Language;
  chatVisible: boolean;
}

export const TEST_PASSWORD = 'kotenou-dev';

export const TEST_LOGINS = {
  member: 'member@kotenou.example',
  owner: 'owner@kotenou.example',
  moderator: 'moderator@kotenou.example',
};

function defineMember(
  displayName: string,
  email: string,
  homeCity: string,
  language: Language,
  { chatVisible = true } = {},
): MemberDefinition {
  return { displayName, email, homeCity, language, chatVisible };
}

/** Every person is fictional. */
export const MEMBERS = {
  member: defineMember('Farah Célestin', TEST_LOGINS.member, 'Brooklyn, NY', 'en', {
    chatVisible: false,
  }),
  owner: defineMember('Mirlande Joseph', TEST_LOGINS.owner, 'Brooklyn, NY', 'en'),
  moderator: defineMember('Daphnée Toussaint', TEST_LOGINS.moderator, 'Miami, FL', 'en', {
    chatVisible: false,
  }),
  wilner: defineMember('Wilner Pierre', 'wilner@kotenou.example', 'Brooklyn, NY', 'en'),
  mikael: defineMember('Mikaël Désir', 'mikael@kotenou.example', 'Queens, NY', 'en'),
  nadege: defineMember('Nadège Louis', 'nadege@kotenou.example', 'Brooklyn, NY', 'ht'),
  stanley: defineMember('Stanley Augustin', 'stanley@kotenou.example', 'Newark, NJ', 'en'),
  jude: defineMember('Jude Baptiste', 'jude@kotenou.example', 'Montréal, Canada', 'fr'),
  rose: defineMember('Rose Saint-Fleur', 'rose@kotenou.example', 'Montréal, Canada', 'fr'),
  guerline: defineMember('Guerline Étienne', 'guerline@kotenou.example', 'Miami, FL', 'ht'),
  patrick: defineMember('Patrick Lafleur', 'patrick@kotenou.example', 'North Miami, FL', 'en'),
  fabiola: defineMember('Fabiola Charles', 'fabiola@kotenou.example', 'Boston, MA', 'en'),
  evens: defineMember('Evens Dorvil', 'evens@kotenou.example', 'Port-au-Prince, Haiti', 'ht'),
  lovely: defineMember('Lovely Jean-Louis', 'lovely@kotenou.example', 'Cap-Haïtien, Haiti', 'ht'),
  sabine: defineMember('Sabine Théodore', 'sabine@kotenou.example', 'Paris, France', 'fr'),
  kervens: defineMember('Kervens Noël', 'kervens@kotenou.example', 'Santiago, Chile', 'ht'),
};

export type MemberKey = keyof typeof MEMBERS;
