import { boxHolds, type Terrace } from '@sunny/terraces';
import { useEffect } from 'react';
import { useLayout } from '../../contexts/LayoutContext';
import { useAppStore } from '../../store/hooks';
import { mapSentTo } from '../../store/viewSlice';
import { ZOOM } from '../../theme/zoom';

/** Brings the map beside the page to a terrace that is outside its view. */
export function useKeepInView({ lat, lon }: Terrace): void {
  const store = useAppStore();
  const isMapBeside = useLayout().map === 'beside';
  useEffect(() => {
    const center = { lat, lon };
    if (isMapBeside && !boxHolds(store.getState().view.bounds, center)) {
      store.dispatch(mapSentTo({ center, zoom: ZOOM.terrace }));
    }
  }, [isMapBeside, lat, lon, store]);
}
