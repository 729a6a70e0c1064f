import { MAX_ROWS, watchEntries, wording } from '@sunny/widget';
import { useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useNow } from '../../contexts/ClockContext';
import { useDataset } from '../../contexts/DatasetContext';
import { useWidgetSettings } from '../../hooks/useWidgetSettings';
import { space } from '../../theme/tokens';
import { LockScreen } from './LockScreen';
import { MediumWidget } from './MediumWidget';
import { SmallWidget } from './SmallWidget';

/** What the widgets show at this moment, from the function that fills their timeline. */
export function WidgetPreview() {
  const dataset = useDataset();
  const nowMs = useNow();
  const settings = useWidgetSettings();
  const entry = useMemo(
    () => watchEntries(dataset, settings, MAX_ROWS)(nowMs),
    [dataset, settings, nowMs],
  );
  const { homeScreen, lockScreen } = wording[settings.language];

  return (
    <View style={styles.previews}>
      <SmallWidget entry={entry} place={homeScreen} />
      {Platform.OS !== 'android' && <LockScreen entry={entry} place={lockScreen} />}
      {/* Without terraces it would only repeat the small one. */}
      {entry.state === 'ok' && <MediumWidget entry={entry} place={homeScreen} />}
    </View>
  );
}

const styles = StyleSheet.create({
  previews: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, maxWidth: 400 },
});
