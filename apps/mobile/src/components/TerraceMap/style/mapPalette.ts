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

const dark: MapPalette = {
  ground: '#171B27',
  builtUp: '#1B202E',
  building: '#232939',
  green: '#192622',
  water: '#16304A',
  road: '#2A3143',
  mainRoad: '#343C52',
  rail: '#2E3548',
  border: '#4A5268',
  streetName: '#959DB1',
  waterName: '#7FA6C6',
  placeName: '#C3C8D6',
  sunnyRim: darkColors.page,
  shadeRim: darkColors.page,
  nightRim: darkColors.quietText,
};

/** The colours that only the map has. They are quiet, so that the pins stand out. */
export const mapPalette = (isDark: boolean) => (isDark ? dark : light);
