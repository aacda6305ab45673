import Svg, { Path } from 'react-native-svg';

/** `path` is an icon of @mdi/js. */
export function Icon({ path, color, size = 22 }: { path: string; color: string; size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }}>
      <Path d={path} fill={color} />
    </Svg>
  );
}
