import { widgetColors } from '@sunny/widget';
import { TextWidget, type HexColor } from 'react-native-android-widget';

const KINDS = {
  strong: { fontSize: 15, fontWeight: 'bold' },
  plain: { fontSize: 13 },
  small: { fontSize: 11 },
} as const;

interface Props {
  text: string;
  kind: keyof typeof KINDS;
  color?: HexColor;
  lines?: number;
}

export function Line({ text, kind, color = widgetColors.onSun, lines = 1 }: Props) {
  return (
    <TextWidget text={text} maxLines={lines} truncate="END" style={{ ...KINDS[kind], color }} />
  );
}
