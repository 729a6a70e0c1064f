import Slider from '@react-native-community/slider';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { SLIDER } from '../../store/viewSlice';
import { TOUCH_SIZE } from '../../theme/tokens';
import type { SliderInputProps } from './types';

/** The thumb and its gestures. The track is drawn underneath. */
export function SliderInput({ minute, label, spokenValue, onChange }: SliderInputProps) {
  const { colors } = useTheme();
  const stepTo = (next: number) =>
    onChange(Math.min(SLIDER.lastMinute, Math.max(SLIDER.firstMinute, next)));
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: spokenValue }}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        stepTo(minute + (actionName === 'increment' ? 1 : -1) * SLIDER.stepMinutes)
      }
      minimumValue={SLIDER.firstMinute}
      maximumValue={SLIDER.lastMinute}
      step={SLIDER.stepMinutes}
      value={minute}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor="transparent"
      maximumTrackTintColor="transparent"
      // iOS has a white thumb with a shadow of its own; Android's is flat.
      thumbTintColor={Platform.OS === 'android' ? colors.text : undefined}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_SIZE } });
