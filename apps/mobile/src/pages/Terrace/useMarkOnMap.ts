import { useFocusEffect } from '@react-navigation/native';
import { boxHolds, type Terrace } from '@sunny/terraces';
import { useCallback } from 'react';
import { useLayout } from '../../contexts/LayoutContext';
import { useAppStore } from '../../store/hooks';
import { mapSentTo, terraceMarked } from '../../store/viewSlice';
import { ZOOM } from '../../theme/zoom';

/** Marks the terrace's pin, and brings a map beside the page to it when it is out of view. */
export function useMarkOnMap({ id, lat, lon }: Terrace): void {
  const store = useAppStore();
  const isMapBeside = useLayout().map === 'beside';
  useFocusEffect(
    useCallback(() => {
      store.dispatch(terraceMarked(id));
      const center = { lat, lon };
      if (isMapBeside && !boxHolds(store.getState().view.bounds, center)) {
        store.dispatch(mapSentTo({ center, zoom: ZOOM.terrace }));
      }
    }, [id, isMapBeside, lat, lon, store]),
  );
}
