import type { Translation } from '@/i18n/types';

export const map: Translation<'map'> = {
  loading: 'Kat la ap chaje',
  failureTitle: 'Kat la pa chaje',
  zoomIn: 'Rapwoche kat la',
  zoomOut: 'Elwaye kat la',
  cluster: 'Gwoup {{total}} biznis',
  picker: {
    title: 'Deplase makè a',
    hint: 'Glise kat la jiskaske makè a sou pòt antre ou.',
    confirm: 'Chwazi kote sa a',
    failureMessage: 'Ou ka anrejistre biznis ou kounye a epi deplase makè a pita.',
    moveNorth: 'Deplase nan nò',
    moveSouth: 'Deplase nan sid',
    moveEast: 'Deplase nan lès',
    moveWest: 'Deplase nan lwès',
  },
};
