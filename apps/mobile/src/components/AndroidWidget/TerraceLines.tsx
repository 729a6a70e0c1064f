import type { WidgetRow } from '@sunny/widget';
import { FlexWidget } from 'react-native-android-widget';
import { Line } from './Line';
import { openOnTap } from './openOnTap';

/** One terrace of the wide widget's list. */
export function TerraceLines({ row }: { row: WidgetRow }) {
  return (
    <FlexWidget {...openOnTap(row.url, row.label)} style={{ width: 'match_parent' }}>
      <Line text={row.name} kind="strong" />
      <Line text={[row.until, row.distance, row.mark].filter(Boolean).join(' · ')} kind="plain" />
    </FlexWidget>
  );
}
