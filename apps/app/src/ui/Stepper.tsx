import { mdiMinus, mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { IconButton } from './Button';
import { Input } from './Field';
import { Labeled, Row } from './layout';

interface Props {
  label: string;
  hint?: string;
  /** The names of the two buttons. */
  steps: [less: string, more: string];
  least: number;
  most: number;
  decimal?: boolean;
  value: number;
  faultOf?: (typed: number) => string | undefined;
  onFault?: (fault: string | undefined) => void;
  /** Only with a number that has no fault. */
  onChange: (value: number) => void;
}

/** A number, typed or stepped. */
export function Stepper({
  label,
  hint,
  steps,
  least,
  most,
  decimal,
  value,
  faultOf,
  onFault,
  onChange,
}: Props) {
  // What was typed stands until the value changes some other way, such as by Undo.
  const [typed, setTyped] = useState<{ text: string; fault?: string; value: number }>();
  const shown = typed?.value === value ? typed : { text: String(value), fault: undefined };

  function type(text: string) {
    const number = text.trim() === '' ? NaN : Number(text.replace(',', '.'));
    const inRange = Number.isInteger(number) && number >= least && number <= most;
    const fault = faultOf
      ? faultOf(number)
      : inRange
        ? undefined
        : `Use a whole number from ${least} to ${most}`;
    setTyped({ text, fault, value: fault ? value : number });
    onFault?.(fault);
    if (!fault) onChange(number);
  }

  return (
    <Labeled label={label} hint={hint} fault={shown.fault}>
      <Row gap={4}>
        <IconButton
          icon={mdiMinus}
          label={steps[0]}
          disabled={value <= least}
          onPress={() => type(String(Math.max(least, Number((value - 1).toFixed(2)))))}
        />
        <Input
          label={label}
          inputMode={decimal ? 'decimal' : 'numeric'}
          selectTextOnFocus
          value={shown.text}
          fault={shown.fault}
          onChangeText={type}
          style={{ width: 80, textAlign: 'center' }}
        />
        <IconButton
          icon={mdiPlus}
          label={steps[1]}
          disabled={value >= most}
          onPress={() => type(String(Math.min(most, Number((value + 1).toFixed(2)))))}
        />
      </Row>
    </Labeled>
  );
}
