import type { Translation } from '@/i18n/types';

export const nearMe: Translation<'nearMe'> = {
  label: 'Toupre m',
  locating: 'N ap chèche kote ou ye. Pozisyon egzak ou pa janm kite telefòn sa a.',
  resultCount_one: '{{count}} biznis toupre ou',
  resultCount_other: '{{count}} biznis toupre ou',
  closestToHome: 'Sa ki pi pre {{city}}',
  chooseCity: 'Chwazi vil ou',
  noHomeCity: 'Oswa chwazi vil ou pou wè biznis ki pi pre yo. L ap parèt sou pwofil ou.',
  kilometers: '{{value}} km',
  miles: '{{value}} mi',
  denied: {
    title: 'Nou pa gen aksè ak pozisyon ou',
    message:
      '“Toupre m” sèvi ak pozisyon ou sèlman lè ou peze l, epi pozisyon egzak ou pa janm kite telefòn sa a. Ou ka bay pèmisyon an nan paramèt telefòn ou.',
  },
  disabled: {
    title: 'Lokalizasyon an etenn',
    message: 'Limen lokalizasyon an nan paramèt telefòn ou, epi eseye ankò.',
  },
  unavailable: {
    title: 'Nou pa rive jwenn kote ou ye',
    message: 'Eseye ankò deyò oswa bò yon fenèt.',
  },
};
