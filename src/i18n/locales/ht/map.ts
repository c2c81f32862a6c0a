import type { Translation } from '@/i18n/types';

export const map: Translation<'map'> = {
  loading: 'Kat la ap chaje',
  failureTitle: 'Kat la pa rive chaje',
  zoomIn: 'Gade pi pre',
  zoomOut: 'Gade pi lwen',
  cluster: 'Gwoup {{total}} biznis',
  picker: {
    title: 'Deplase pwen an',
    hint: 'Glise kat la jiskaske pwen an sou pòt antre ou.',
    confirm: 'Chwazi kote sa a',
    failureMessage: 'Ou ka anrejistre biznis ou kounye a epi deplase pwen an pita.',
    moveNorth: 'Deplase nan nò',
    moveSouth: 'Deplase nan sid',
    moveEast: 'Deplase nan lès',
    moveWest: 'Deplase nan lwès',
  },
};
