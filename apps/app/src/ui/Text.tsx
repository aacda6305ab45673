import { Text as NativeText, type TextProps } from 'react-native';
import { FONT, TYPE, usePalette, type Palette } from './theme';

interface Props extends TextProps {
  size?: keyof typeof TYPE;
  tone?: keyof Palette;
  strong?: boolean;
}

export function Text({
  size = 'body',
  tone = 'ink',
  strong = TYPE[size] > TYPE.body,
  style,
  ...rest
}: Props) {
  const type = {
    color: usePalette()[tone],
    fontFamily: strong ? FONT.strong : FONT.regular,
    fontSize: TYPE[size],
    lineHeight: Math.round(TYPE[size] * 1.35),
    flexShrink: 1,
  };
  return <NativeText maxFontSizeMultiplier={2} style={[type, style]} {...rest} />;
}
