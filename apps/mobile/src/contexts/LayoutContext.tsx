import { createContext, useCallback, useContext, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

// All in points.
const WIDE_FROM = 800;
const NARROW_BELOW = 375;
const SHORT_BELOW = 640;
const SIDEWAYS = { fromWidth: 560, belowHeight: 480 };

interface Layout {
  /** Whether the map fills the Map tab, stands beside every page, or cannot be drawn. */
  map: 'page' | 'beside' | 'unavailable';
  /** A page is narrow enough for controls to need tighter spacing. */
  isNarrow: boolean;
  /** There is too little height to keep much in place over a list or the map. */
  isShort: boolean;
  /** A phone on its side, with a low map beside the pages. */
  isSideways: boolean;
  reportMapUnavailable: () => void;
}

const LayoutContext = createContext<Layout>({
  map: 'page',
  isNarrow: false,
  isShort: false,
  isSideways: false,
  reportMapUnavailable: () => {},
});

export function LayoutProvider({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const [canDrawMap, setCanDrawMap] = useState(true);
  const reportMapUnavailable = useCallback(() => setCanDrawMap(false), []);

  const isSideways = canDrawMap && width >= SIDEWAYS.fromWidth && height < SIDEWAYS.belowHeight;
  const map = !canDrawMap ? 'unavailable' : isSideways || width >= WIDE_FROM ? 'beside' : 'page';
  const isNarrow = (map === 'beside' ? width / 2 : width) < NARROW_BELOW;
  const isShort = height < SHORT_BELOW;
  const layout = useMemo<Layout>(
    () => ({ map, isNarrow, isShort, isSideways, reportMapUnavailable }),
    [map, isNarrow, isShort, isSideways, reportMapUnavailable],
  );
  return <LayoutContext value={layout}>{children}</LayoutContext>;
}

export const useLayout = () => useContext(LayoutContext);
