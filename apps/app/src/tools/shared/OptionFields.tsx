import { messageOf } from '@puzzle-book/engine/core/errors';
import { parseOption, type Form, type Option, type OptionValue } from '@puzzle-book/engine/tools/options';
import { Chip, ChipRow, Choice, Toggle } from '../../ui/Choice';
import { Field, Input } from '../../ui/Field';
import { Column, Fault, Labeled } from '../../ui/layout';
import { Stepper } from '../../ui/Stepper';
import { useSamples } from './useSamples';

interface FieldProps {
  /** The option's key. */
  name: string;
  label: string;
  hint?: string;
  form: Form;
  value: OptionValue;
  fault?: string;
  onChange: (value: OptionValue) => void;
}

function rangeFault(form: Form, number: number): string | undefined {
  try {
    parseOption(form, String(number));
    return undefined;
  } catch (error) {
    return messageOf(error);
  }
}

function OptionField({ name, form, value, fault, onChange, ...texts }: FieldProps) {
  const { label } = texts;
  const sampleOf = useSamples(name, form.kind === 'choice' ? form.values : []);
  switch (form.kind) {
    case 'choice':
      return (
        <Choice
          {...texts}
          options={form.values}
          nameOf={form.nameOf}
          sampleOf={sampleOf}
          value={value as string}
          onChange={onChange}
        />
      );
    case 'several': {
      const chosen = value as string[];
      const toggled = (one: unknown) =>
        form.values.map(String).filter((each) => chosen.includes(each) !== (each === one));
      return (
        <Labeled {...texts} fault={fault}>
          <ChipRow role="group" aria-label={label}>
            {form.values.map((each) => (
              <Chip
                key={each}
                role="checkbox"
                label={form.nameOf(each)}
                chosen={chosen.includes(String(each))}
                onPress={() => onChange(toggled(each))}
              />
            ))}
          </ChipRow>
        </Labeled>
      );
    }
    case 'number':
      return (
        <Stepper
          {...texts}
          {...form}
          steps={[`Less: ${label}`, `More: ${label}`]}
          value={value as number}
          faultOf={(typed) => rangeFault(form, typed)}
          onChange={onChange}
        />
      );
    case 'switch':
      return <Toggle {...texts} value={value as boolean} onChange={onChange} />;
    case 'text':
      return <Field {...texts} fault={fault} value={value as string} onChangeText={onChange} />;
    case 'wording':
      return (
        <Column gap={6}>
          <Toggle {...texts} value={value !== null} onChange={(on) => onChange(on ? '' : null)} />
          {value !== null ? (
            <Input
              label={`${label}: your own wording`}
              placeholder="Your own wording, if you like"
              multiline
              numberOfLines={value ? 4 : 1}
              fault={fault}
              value={value as string}
              onChangeText={onChange}
            />
          ) : null}
          <Fault>{fault}</Fault>
        </Column>
      );
  }
}

interface Props<Payload> {
  options: readonly Option<Payload>[];
  payload: Payload;
  faultOf?: (key: string) => string | undefined;
  /** `field` is given while the user types, for one step of Undo. */
  onChange: (changes: Partial<Payload>, field?: string) => void;
}

/** A control for each option. */
export function OptionFields<Payload>({ options, payload, faultOf, onChange }: Props<Payload>) {
  return options.map(({ key, label, hint, form, get, set }) => (
    <OptionField
      key={key}
      name={key}
      {...{ label, hint, form }}
      value={get(payload)}
      fault={faultOf?.(key)}
      onChange={(value) =>
        onChange(set(value, payload), ['text', 'wording', 'number'].includes(form.kind) ? key : undefined)
      }
    />
  ));
}
