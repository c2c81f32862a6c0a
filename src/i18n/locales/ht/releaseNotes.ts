import type { Translation } from '@/i18n/types';

export const releaseNotes: Translation<'releaseNotes'> = {
  title: 'Sa ki nouvo',
  dismiss: 'Mwen konprann',
  markdown: `### Chèche ak mo pa ou
Chèche an kreyòl, an franse oswa an angle, sou kat la oswa ak **Toupre m**. Kounye a non vil yo parèt nan lang ou, epi favori ou yo rete la menm san entènèt.

### Kenbe kontak
Ekri yon mèt biznis, kreye yon gwoup oswa mande nan fowòm nan. Mesaj ou yo ap tann koneksyon an tounen.

### Se ou ki deside kiyès ki wè ou
Vizibilite anliy ou rete **dezaktive** toutotan ou pa aktive l, epi yon kòd envitasyon anpeche enkoni ekri ou.`,
};
