import type { ComponentRef, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Labeled } from './layout';
import { FONT, RADIUS, usePalette } from './theme';

export type InputHandle = ComponentRef<typeof TextInput>;

interface Props extends TextInputProps {
  ref?: Ref<InputHandle>;
  label: string;
  fault?: string;
}

const LINE_HEIGHT = 20;

/** A text box whose label is only spoken. */
export function Input({ label, fault, style, ...rest }: Props) {
  const palette = usePalette();
  const look = {
    // On a phone, `numberOfLines` is only the most that a box grows to.
    minHeight: 28 + LINE_HEIGHT * (rest.numberOfLines ?? 1),
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: fault ? palette.error : palette.outline,
    backgroundColor: palette.card,
    color: palette.ink,
    fontFamily: FONT.regular,
    // Any smaller, and Safari on a phone zooms the page.
    fontSize: 16,
  };
  return (
    <TextInput
      aria-label={label}
      textAlignVertical={rest.multiline ? 'top' : undefined}
      placeholderTextColor={palette.secondary}
      style={[look, style]}
      {...rest}
    />
  );
}

export function Field({ hint, ...rest }: Props & { hint?: string }) {
  return (
    <Labeled label={rest.label} hint={hint} fault={rest.fault}>
      <Input {...rest} />
    </Labeled>
  );
}
