import type { Translation } from '@/i18n/types';

export const settings: Translation<'settings'> = {
  title: 'Paramèt',
  language: 'Lang',
  appearance: { title: 'Aparans', system: 'Otomatik', light: 'Klè', dark: 'Fonse' },
  privacy: {
    title: 'Vi prive',
    chatVisible: 'Vizibilite anliy',
    chatVisibleDescription: 'Parèt nan “Aktif nan zòn ou”, epi kite manm yo wè lè ou anliy.',
    blockedUsers: 'Manm ou bloke',
  },
  account: { title: 'Kont', emailConfirmed: 'Imèl konfime' },
  about: {
    title: 'Konsènan nou',
    version: 'Vèsyon {{version}}',
    mission: 'Kote Nou se kote pa nou: biznis ayisyen ak kominote yo, lakay kou nan dyaspora a.',
    legal: 'Règ ak vi prive',
    credits: 'Kote done yo soti',
    geoNames: 'Non zòn ak kòd postal, nou adapte yo',
    simpleMaps: 'Vil nan lemonn, nou adapte yo',
    license: 'Lisans done sou zòn yo',
    map: 'Kat © Mapbox ak OpenStreetMap',
    translations: 'Se yon modèl entèlijans atifisyèl ki ekri tradiksyon yo.',
  },
  legal: {
    terms: 'Kondisyon itilizasyon',
    privacy: 'Règleman sou vi prive',
    'community-standards': 'Règ kominote a',
    'account-deletion': 'Kijan pou efase yon kont',
  },
};
