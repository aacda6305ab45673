import NativeSlider from '@react-native-community/slider';
import { TOUCH, usePalette } from '../ui/theme';

export interface SliderTrackProps {
  label: string;
  least: number;
  most: number;
  value: number;
  onChange: (value: number) => void;
  onRelease: () => void;
}

export function SliderTrack({ label, least, most, value, onChange, onRelease }: SliderTrackProps) {
  const { ink, outline } = usePalette();
  return (
    <NativeSlider
      accessibilityLabel={label}
      minimumValue={least}
      maximumValue={most}
      step={1}
      value={value}
      onValueChange={onChange}
      onSlidingComplete={onRelease}
      minimumTrackTintColor={ink}
      maximumTrackTintColor={outline}
      thumbTintColor={ink}
      style={{ flex: 1, height: TOUCH }}
    />
  );
}
