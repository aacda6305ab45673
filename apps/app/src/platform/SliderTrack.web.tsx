import { TOUCH, usePalette } from '../ui/theme';
import type { SliderTrackProps } from './SliderTrack';

/** The browser's own, which the keyboard can work. */
export function SliderTrack({ label, least, most, value, onChange, onRelease }: SliderTrackProps) {
  return (
    <input
      type="range"
      aria-label={label}
      min={least}
      max={most}
      value={value}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      onPointerUp={onRelease}
      onBlur={onRelease}
      style={{
        flex: 1,
        minWidth: 0,
        height: TOUCH,
        margin: 0,
        accentColor: usePalette().ink,
        touchAction: 'pan-y',
      }}
    />
  );
}
