/** The same in light and dark mode: the ground says whether there is sun. */
export const widgetColors = {
  sunLight: '#FFDF85',
  sun: '#FFC21A',
  onSun: '#1C2130',
  night: '#3B4256',
  onNight: '#F4F2EC',
} as const;
