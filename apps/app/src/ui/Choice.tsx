import type { ComponentProps } from 'react';
import { ScrollView, View } from 'react-native';
import { CENTERED_ROW, Touch } from './Button';
import { Icon } from './Icon';
import { Column, Labeled, Row } from './layout';
import { Text } from './Text';
import { TOUCH, TYPE, useIsWide, usePalette } from './theme';

/** What a choice looks like, shown on its chip. */
export interface Sample {
  fontFamily?: string;
  /** A path, as of an icon. */
  shape?: string;
  swatch?: { ring: string; middle: string };
}

interface ChipProps extends ComponentProps<typeof Touch> {
  /** Shown instead of `label`. */
  text?: string;
  icon?: string;
  chosen?: boolean;
  sample?: Sample;
}

const SWATCH = {
  width: 22,
  height: 22,
  borderRadius: 11,
  borderWidth: 7,
  marginLeft: -6,
  boxShadow: '0 0 0 1px #FFFFFF66',
};

/** It looks smaller than the area that takes a tap. */
export function Chip({ text, icon, chosen, sample = {}, ...rest }: ChipProps) {
  const { fontFamily, shape, swatch } = sample;
  const { ink, card, hairline, secondary } = usePalette();
  const look = { backgroundColor: chosen ? ink : card, borderColor: chosen ? ink : hairline, borderWidth: 1 };
  return (
    <Touch
      aria-checked={chosen}
      style={{ justifyContent: 'center', borderRadius: TOUCH / 2, maxWidth: '100%' }}
      {...rest}
    >
      <View style={[CENTERED_ROW, look, { gap: 6, minHeight: 36, paddingHorizontal: 13, borderRadius: 18 }]}>
        {swatch ? (
          <View style={[SWATCH, { borderColor: swatch.ring, backgroundColor: swatch.middle }]} />
        ) : null}
        {shape ? <Icon path={shape} color={chosen ? card : secondary} size={16} /> : null}
        <Text
          size="small"
          tone={chosen ? 'card' : 'ink'}
          style={fontFamily ? { fontFamily, fontSize: TYPE.body } : null}
        >
          {text ?? rest.label}
        </Text>
        {icon ? <Icon path={icon} color={chosen ? card : secondary} size={15} /> : null}
      </View>
    </Touch>
  );
}

export const ChipRow = (props: ComponentProps<typeof Row>) => <Row wrap style={{ rowGap: 0 }} {...props} />;

/** Filters, in one line that scrolls. A mouse cannot swipe, so in a wide window they wrap. */
export function ChipStrip(props: ComponentProps<typeof Row>) {
  if (useIsWide()) return <ChipRow role="radiogroup" {...props} />;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -16 }}
    >
      <ChipRow role="radiogroup" wrap={false} style={{ paddingHorizontal: 16 }} {...props} />
    </ScrollView>
  );
}

interface ChoiceProps<Value> {
  label: string;
  hint?: string;
  options: readonly Value[];
  nameOf: (option: Value) => string;
  sampleOf?: (option: Value) => Sample;
  value: Value;
  onChange: (option: Value) => void;
}

export function Choice<Value>({
  label,
  hint,
  options,
  nameOf,
  sampleOf,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <Labeled label={label} hint={hint}>
      <ChipRow role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={nameOf(option)}
            role="radio"
            label={nameOf(option)}
            sample={sampleOf?.(option)}
            chosen={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipRow>
    </Labeled>
  );
}

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, hint, value, onChange }: ToggleProps) {
  const { ink, outline, card } = usePalette();
  return (
    <Touch
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={CENTERED_ROW}
    >
      <Column grow gap={0}>
        <Text>{label}</Text>
        {hint ? (
          <Text size="small" tone="secondary">
            {hint}
          </Text>
        ) : null}
      </Column>
      <View style={{ width: 46, padding: 3, borderRadius: 14, backgroundColor: value ? ink : outline }}>
        <View
          style={{
            width: 22,
            height: 22,
            borderRadius: 11,
            backgroundColor: card,
            marginLeft: value ? 18 : 0,
          }}
        />
      </View>
    </Touch>
  );
}
