import { widgetColors } from '@sunny/widget';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { radius, space } from '../../theme/tokens';

interface Props {
  label: string;
  isSunny: boolean;
  style: ViewStyle;
  children: ReactNode;
}

/** A widget's ground. To a screen reader it is one picture. It grows with large text. */
export function Tile({ label, isSunny, style, children }: Props) {
  const id = useId();
  const backgroundColor = isSunny ? widgetColors.sun : widgetColors.night;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.tile, { backgroundColor }, style]}
    >
      {isSunny && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={widgetColors.sunLight} />
                <Stop offset="1" stopColor={widgetColors.sun} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${id})`} />
          </Svg>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minHeight: 150, padding: space.md, borderRadius: radius.card, overflow: 'hidden' },
});
