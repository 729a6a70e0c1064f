import { hourAt, skyOf } from '@sunny/weather';
import { StyleSheet } from 'react-native';
import { useNow } from '../../contexts/ClockContext';
import { useStrings } from '../../contexts/LanguageContext';
import { useAreaForecast } from '../../hooks/useAreaForecast';
import { useChosenHour } from '../../hooks/useChosenHour';
import { describeAge } from '../../i18n/describeWeather';
import { joinFacts } from '../../i18n/joinFacts';
import { space } from '../../theme/tokens';
import { Card } from '../Card';
import { IconLine } from '../IconLine';

/** Warns that the yellow pins may see no sun, when the chosen hour is likely cloudy. */
export function CloudBadge() {
  const strings = useStrings();
  const nowMs = useNow();
  const atMs = useChosenHour();
  const { forecast } = useAreaForecast();
  if (!forecast || skyOf(hourAt(forecast, atMs)?.cloudCoverPct ?? null) !== 'cloudy') return null;
  return (
    <Card ground="night" testID="cloud-badge" style={styles.badge}>
      <IconLine icon="cloud" variant="label" tone="onNight">
        {joinFacts(strings.weather.sky.cloudy, describeAge(forecast, nowMs, strings))}
      </IconLine>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingVertical: space.sm, paddingHorizontal: space.md },
});
