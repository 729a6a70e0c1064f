import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { MapPane } from '../components/MapPane/MapPane';
import { linkOfState } from './linking';

/** The map of a wide screen, which marks the terrace whose page is open. */
export function MapBeside() {
  const navigation = useNavigation();
  const selectedId = useSyncExternalStore(
    useCallback((onChange) => navigation.addListener('state', onChange), [navigation]),
    () => {
      const link = linkOfState(navigation.getState());
      return link.page === 'terrace' ? link.terraceId : undefined;
    },
  );
  return <MapPane selectedId={selectedId} />;
}
