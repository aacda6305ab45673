import type { ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { RADIUS, TOUCH, usePalette } from './theme';

interface TouchProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** What a screen reader says. Nothing can be pressed that has no name. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touch({ label, disabled, style, role = 'button', ...rest }: TouchProps) {
  // In a browser, Space presses only what has the role of a button.
  const pressBySpace: TouchProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key !== ' ' || disabled) return;
    event.preventDefault();
    rest.onPress?.();
  };
  return (
    <Pressable
      onKeyDown={Platform.OS === 'web' && role !== 'button' ? pressBySpace : undefined}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        { minHeight: TOUCH, minWidth: TOUCH, opacity: disabled ? 0.38 : pressed ? 0.6 : 1 },
        style,
      ]}
      {...rest}
    />
  );
}

export const CENTERED_ROW = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: 8,
} as const;

interface ButtonProps extends Pick<TouchProps, 'label' | 'onPress' | 'disabled' | 'style'> {
  icon?: string;
  /** A screen has one `main` button at most. */
  kind?: 'main' | 'plain' | 'link';
}

export function Button({ kind = 'plain', icon, style, ...rest }: ButtonProps) {
  const palette = usePalette();
  const tone = ({ main: 'onAccent', plain: 'ink', link: 'accent' } as const)[kind];
  const box = { minHeight: 48, paddingHorizontal: 16, paddingVertical: 8, borderRadius: RADIUS };
  const look = {
    main: { ...box, backgroundColor: palette.accent },
    plain: { ...box, backgroundColor: palette.card, borderWidth: 1, borderColor: palette.hairline },
    link: { paddingHorizontal: 4, borderRadius: RADIUS },
  }[kind];
  return (
    <Touch style={[CENTERED_ROW, look, style]} {...rest}>
      {icon ? <Icon path={icon} color={palette[tone]} size={20} /> : null}
      <Text strong tone={tone}>
        {rest.label}
      </Text>
    </Touch>
  );
}

interface IconButtonProps extends Pick<TouchProps, 'label' | 'onPress' | 'disabled'> {
  icon: string;
  /** Makes it a switch. */
  isOn?: boolean;
}

export function IconButton({ icon, isOn, ...rest }: IconButtonProps) {
  const { ink, card } = usePalette();
  return (
    <Touch
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      style={[CENTERED_ROW, { borderRadius: RADIUS }, isOn && { backgroundColor: ink }]}
      {...rest}
    >
      <Icon path={icon} color={isOn ? card : ink} />
    </Touch>
  );
}

/** A row of link buttons, whose text lines up with what is above it. */
export const Links = ({ children }: { children: ReactNode }) => (
  <Row wrap gap={12} style={{ marginLeft: -4, rowGap: 0 }}>
    {children}
  </Row>
);
