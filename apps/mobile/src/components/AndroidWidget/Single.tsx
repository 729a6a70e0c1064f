import type { WidgetEntry } from '@sunny/widget';
import { FlexWidget, type HexColor } from 'react-native-android-widget';
import { Line } from './Line';

/** The nearest terrace, or the message in its place. */
export function Single({ entry, color }: { entry: WidgetEntry; color: HexColor }) {
  const [row] = entry.rows;
  if (!row) return <Line text={entry.headline} kind="strong" color={color} lines={4} />;
  return (
    <FlexWidget>
      <Line text={row.name} kind="strong" lines={2} />
      <Line text={row.until} kind="plain" />
      <Line text={[row.distance, row.mark].filter(Boolean).join(' · ')} kind="small" lines={2} />
    </FlexWidget>
  );
}
