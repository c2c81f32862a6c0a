// `npm run generate:brand` writes these files. Metro needs a literal path for each one.
import type { ColorScheme, PaletteName } from '@/theme';

export const tileImage: number = require('../../../assets/mark-tile.png');

export const welcomeImage: number = require('../../../assets/welcome-pattern.png');

export const pinImages: Record<ColorScheme, number> = {
  light: require('../../../assets/mark-pin-light.png'),
  dark: require('../../../assets/mark-pin-dark.png'),
};

export const coverImages: Record<PaletteName, number[]> = {
  restaurant: [
    require('../../../assets/covers/restaurant-1.png'),
    require('../../../assets/covers/restaurant-2.png'),
    require('../../../assets/covers/restaurant-3.png'),
  ],
  salon: [
    require('../../../assets/covers/salon-1.png'),
    require('../../../assets/covers/salon-2.png'),
    require('../../../assets/covers/salon-3.png'),
  ],
  professional_service: [
    require('../../../assets/covers/professional_service-1.png'),
    require('../../../assets/covers/professional_service-2.png'),
    require('../../../assets/covers/professional_service-3.png'),
  ],
  shop: [
    require('../../../assets/covers/shop-1.png'),
    require('../../../assets/covers/shop-2.png'),
    require('../../../assets/covers/shop-3.png'),
  ],
  other: [
    require('../../../assets/covers/other-1.png'),
    require('../../../assets/covers/other-2.png'),
    require('../../../assets/covers/other-3.png'),
  ],
};
