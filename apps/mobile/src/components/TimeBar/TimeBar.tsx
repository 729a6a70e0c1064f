import { ScrollView, StyleSheet } from 'react-native';
import { useLayout } from '../../contexts/LayoutContext';
import { useForecast } from '../../hooks/useForecast';
import { useAppSelector } from '../../store/hooks';
import { shadow, space } from '../../theme/tokens';
import { Card } from '../Card';
import { WeatherLine } from '../WeatherLine';
import { TimeControl } from './TimeControl';

/** The time control and the weather for the middle of the map. It scrolls when large text outgrows it. */
export function TimeBar() {
  const place = useAppSelector((state) => state.view.mapCenter);
  const { isSideways } = useLayout();
  const weather = useForecast(place);
  return (
    <Card testID="time-bar" style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <TimeControl place={place} forecast={weather.forecast} />
        {!isSideways && <WeatherLine weather={weather} />}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, minHeight: 110, padding: 0, boxShadow: shadow.floating },
  content: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
