import { widgetColors, type WidgetEntry } from '@sunny/widget';
import { FlexWidget } from 'react-native-android-widget';
import { Line } from './Line';
import { openOnTap } from './openOnTap';
import { Single } from './Single';
import { TerraceLines } from './TerraceLines';

interface Props {
  entry: WidgetEntry;
  /** "as of 15:40": Android redraws a widget every 30 minutes at best. */
  asOf: string;
  isWide: boolean;
}

/** Not React Native views: the library turns these into a picture, so no hooks and no fragments. */
export function AndroidWidget({ entry, asOf, isWide }: Props) {
  const isSunny = entry.state === 'ok';
  const color = isSunny ? widgetColors.onSun : widgetColors.onNight;
  const { sunLight, sun, night } = widgetColors;
  return (
    <FlexWidget
      {...openOnTap(entry.url, `${entry.label}. ${asOf}`)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: 12,
        borderRadius: 22,
        justifyContent: 'space-between',
        backgroundGradient: {
          from: isSunny ? sunLight : night,
          to: isSunny ? sun : night,
          orientation: 'TOP_BOTTOM',
        },
      }}
    >
      {/* First, so that large text pushes other lines out of the widget before this one. */}
      <Line
        text={[asOf, entry.note].filter(Boolean).join(' · ')}
        kind="small"
        color={color}
        lines={2}
      />
      {isSunny && isWide ? (
        entry.rows.map((row) => <TerraceLines key={row.url} row={row} />)
      ) : (
        <Single entry={entry} color={color} />
      )}
    </FlexWidget>
  );
}
