import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../contexts/LayoutContext';
import { useMoment } from '../../hooks/useMoment';
import { space } from '../../theme/tokens';
import { TimeBar } from '../TimeBar/TimeBar';
import { AreaList } from './AreaList';

/** The map's view as a list, with search, filters and time: the whole app without the map. */
export function TerracesInView({ isTab = false }: { isTab?: boolean }) {
  const { map, isShort } = useLayout();
  const [isSearching, setIsSearching] = useState(false);
  // The thumb moves first, and the list follows when there is time.
  const { atMs, day } = useDeferredValue(useMoment());
  return (
    <>
      <AreaList atMs={atMs} day={day} isTab={isTab} onSearching={setIsSearching} />
      {map !== 'beside' && !isShort && !isSearching && (
        <View style={styles.dock}>
          <TimeBar />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ dock: { maxHeight: '40%', padding: space.sm, paddingTop: 0 } });
