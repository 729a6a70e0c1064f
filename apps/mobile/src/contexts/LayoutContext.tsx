import { createContext, useCallback, useContext, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** From this width in points, the pages sit beside the map. */
const WIDE_FROM = 800;

interface Layout {
  /** Whether the map fills the Map tab, stands beside every page, or cannot be drawn. */
  map: 'page' | 'beside' | 'unavailable';
  reportMapUnavailable: () => void;
}

const LayoutContext = createContext<Layout>({ map: 'page', reportMapUnavailable: () => {} });

export function LayoutProvider({ children }: { children: ReactNode }) {
  const isWide = useWindowDimensions().width >= WIDE_FROM;
  const [canDrawMap, setCanDrawMap] = useState(true);
  const reportMapUnavailable = useCallback(() => setCanDrawMap(false), []);
  const layout = useMemo<Layout>(
    () => ({ map: !canDrawMap ? 'unavailable' : isWide ? 'beside' : 'page', reportMapUnavailable }),
    [canDrawMap, isWide, reportMapUnavailable],
  );
  return <LayoutContext value={layout}>{children}</LayoutContext>;
}

export const useLayout = () => useContext(LayoutContext);
