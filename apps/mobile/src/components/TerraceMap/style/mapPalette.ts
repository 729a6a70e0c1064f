import { darkColors, lightColors } from '../../../theme/tokens';

const light = {
  ground: '#F6F2E9',
  builtUp: '#EEE8DB',
  building: '#E7DFCF',
  green: '#DFE6CC',
  water: '#C3DCE8',
  road: '#FDFBF6',
  mainRoad: '#FFFFFF',
  rail: '#D9D1C0',
  border: '#C9BFAC',
  streetName: '#6F6A5E',
  waterName: '#44697D',
  placeName: '#474D5E',
  // A rim sets a pin off from its neighbours and from the ground.
  sunnyRim: lightColors.sunEdge,
  shadeRim: lightColors.card,
  nightRim: lightColors.card,
};

export type MapPalette = typeof light;

/** Darker than the theme's cards, so that the controls on the map stand out too. */
const dark: MapPalette = {
  ground: '#0B0E15',
  builtUp: '#0F121B',
  building: '#151924',
  green: '#0F1A17',
  water: '#11283F',
  road: '#1B202D',
  mainRoad: '#252B3C',
  rail: '#202636',
  border: '#3B4256',
  streetName: '#8C94A8',
  waterName: '#7FA6C6',
  placeName: '#C3C8D6',
  sunnyRim: darkColors.page,
  shadeRim: darkColors.page,
  nightRim: '#6B7489',
};

/** The colours that only the map has. They are quiet, so that the pins stand out. */
export const mapPalette = (isDark: boolean) => (isDark ? dark : light);
