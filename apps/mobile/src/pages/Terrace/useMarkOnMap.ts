import { useFocusEffect } from '@react-navigation/native';
import { boxHolds, type Terrace } from '@sunny/terraces';
import { useCallback } from 'react';
import { useLayout } from '../../contexts/LayoutContext';
import { useAppStore } from '../../store/hooks';
import { mapSentTo, terraceMarked } from '../../store/viewSlice';
import { ZOOM } from '../../theme/zoom';

/**
 * Marks the terrace's pin, and brings the map to it when it is out of view there and either the
 * map stands beside the page or the terrace came by a shared link.
 */
export function useMarkOnMap({ id, lat, lon }: Terrace, isShared: boolean): void {
  const store = useAppStore();
  const shouldShow = useLayout().map === 'beside' || isShared;
  useFocusEffect(
    useCallback(() => {
      store.dispatch(terraceMarked(id));
      const center = { lat, lon };
      if (shouldShow && !boxHolds(store.getState().view.bounds, center)) {
        store.dispatch(mapSentTo({ center, zoom: ZOOM.terrace }));
      }
    }, [id, shouldShow, lat, lon, store]),
  );
}
