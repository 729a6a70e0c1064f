import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useDataset } from '../../../contexts/DatasetContext';
import { useTheme } from '../../../contexts/ThemeContext';
import { appConfig } from '../../../services/appConfig';
import { baseStyle } from './baseStyle';
import { mapPalette } from './mapPalette';
import { pinLayers } from './pinLayers';
import { SOURCES } from './sources';

/** The MapLibre style that the web and Android share, in the current theme. */
export function useMapStyle() {
  const { isDark, colors } = useTheme();
  const demoTown = useDataset().info.demo;

  return useMemo(() => {
    const palette = mapPalette(isDark);
    const base = baseStyle({
      palette,
      demoTown,
      tilesUrl: appConfig.tilesUrl,
      glyphsUrl: appConfig.glyphsUrl,
      hasLocalFonts: Platform.OS === 'web',
    });
    return {
      base,
      pinLayers: pinLayers(colors, palette),
      groundColor: palette.ground,
      hasTiles: SOURCES.tiles in base.sources,
    };
  }, [isDark, colors, demoTown]);
}

export type MapStyle = ReturnType<typeof useMapStyle>;
