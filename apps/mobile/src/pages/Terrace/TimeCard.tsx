import type { Terrace } from '@sunny/terraces';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { TimeControl } from '../../components/TimeBar/TimeControl';
import { WeatherLine } from '../../components/WeatherLine';
import { useLayout } from '../../contexts/LayoutContext';
import type { useForecast } from '../../hooks/useForecast';
import { space } from '../../theme/tokens';

interface Props {
  terrace: Terrace;
  weather: ReturnType<typeof useForecast>;
}

/** The terrace's own weather, under the time control unless the map beside the page has one. */
export function TimeCard({ terrace, weather }: Props) {
  const hasControl = useLayout().map !== 'beside';
  return (
    <Card style={[styles.card, hasControl && styles.withControl]}>
      {hasControl && <TimeControl place={terrace} forecast={weather.forecast} />}
      <WeatherLine weather={weather} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  withControl: { paddingTop: space.md },
});
