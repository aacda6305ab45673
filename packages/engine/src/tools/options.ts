// A setting as a user names it. One list of these gives a command its flags, a recipe its keys, and a
// panel its controls.
import { UserError } from '../core/errors';
import { keepsAccentsByDefault, LANGUAGE_NAMES, LANGUAGES, type Language } from '../core/language';
import { FAMILIES, FAMILY_IDS } from '../page/families';
import type { StyleSettings } from '../page/style';
import { THEME_IDS, THEMES } from '../page/themes';

type Choosable = string | number | null;

export type OptionValue = Choosable | boolean | readonly string[];

export type Form =
  | { kind: 'choice' | 'several'; values: readonly Choosable[]; nameOf(value: Choosable): string }
  | { kind: 'number'; least: number; most: number; decimal?: boolean }
  /** A `wording` is `null` for none, '' for the standard one, or the user's own. */
  | { kind: 'switch' | 'text' | 'wording' };

export interface Option<Payload> {
  /** In camelCase. Its flag is the same in kebab-case. */
  key: string;
  label: string;
  hint?: string;
  form: Form;
  /** `alone` has no meaning in a book's section, and `rare` is left out of a section's panel. */
  scope?: 'alone' | 'rare';
  get(payload: Payload): OptionValue;
  set(value: OptionValue, payload: Payload): Partial<Payload>;
}

/** Unless `more` says otherwise, it is the payload's field of the same name. */
export const option = <Payload>(
  key: string,
  label: string,
  form: Form,
  more?: Partial<Option<Payload>>,
): Option<Payload> => ({
  key,
  label,
  form,
  get: (payload) => payload[key as keyof Payload] as OptionValue,
  set: (value) => ({ [key]: value }) as Partial<Payload>,
  ...more,
});

export const SWITCH: Form = { kind: 'switch' };
export const TEXT: Form = { kind: 'text' };
export const WORDING: Form = { kind: 'wording' };

export const capitalized = (value: Choosable): string =>
  String(value).replace(/^./, (first) => first.toUpperCase());

export const among = <Value extends Choosable>(
  values: readonly Value[],
  nameOf: (value: Value) => string = capitalized,
  kind: 'choice' | 'several' = 'choice',
): Form => ({ kind, values, nameOf });

export const ranging = (range: { least: number; most: number }, decimal = false): Form => ({
  kind: 'number',
  ...range,
  decimal,
});

export const LOOK_OPTIONS: Option<StyleSettings>[] = [
  option(
    'theme',
    'Theme',
    among(THEME_IDS, (id) => THEMES[id].name),
  ),
  option(
    'font',
    'Font',
    among([null, ...FAMILY_IDS], (id) => (id ? FAMILIES[id].name : 'Match the theme')),
  ),
  option('largePrint', 'Large print', SWITCH, { hint: 'Letters of 16 pt or more' }),
  option('nameLine', 'Name and date line', SWITCH),
];

/** In a word puzzle, the language brings its own custom for accents. */
export const LANGUAGE_OPTION = option<StyleSettings>(
  'language',
  'Language',
  among(LANGUAGES, (id) => LANGUAGE_NAMES[id]),
  {
    set: (language: Language, payload) => ({
      language,
      ...('keepAccents' in payload && { keepAccents: keepsAccentsByDefault(language) }),
    }),
  },
);

const YES = /^(true|yes|on)$/i;
const NO = /^(false|no|off)$/i;

/** A choice of `null` is typed as “auto”. */
export const typedAs = (value: Choosable): string => String(value ?? 'auto');

function chosenFrom(values: readonly Choosable[], typed: string): Choosable {
  const found = values.find(
    (value) =>
      typedAs(value) ===
      typed
        .trim()
        .toLowerCase()
        .replace(/\s*[×x]\s*(?=\d)/, 'x'),
  );
  if (found === undefined) throw new UserError(`Use one of: ${values.map(typedAs).join(', ')}.`);
  return found;
}

/** The value that a user's text stands for. Throws what to type instead. */
export function parseOption(form: Form, typed: string): OptionValue {
  switch (form.kind) {
    case 'choice':
      return chosenFrom(form.values, typed);
    case 'several':
      return [...new Set(typed.split(',').map((each) => String(chosenFrom(form.values, each))))];
    case 'number': {
      const { least, most, decimal } = form;
      const value = (decimal ? /^[-+]?\d+(\.\d+)?$/ : /^[-+]?\d+$/).test(typed) ? Number(typed) : NaN;
      if (value >= least && value <= most) return value;
      throw new UserError(`Use a ${decimal ? 'number' : 'whole number'} from ${least} to ${most}.`);
    }
    case 'switch':
      if (YES.test(typed) || NO.test(typed)) return YES.test(typed);
      throw new UserError('Use true or false.');
    case 'wording':
      return YES.test(typed) ? '' : typed === '' || NO.test(typed) ? null : typed;
    case 'text':
      return typed;
  }
}

/** The changes that these values make, in the order of the options, so that a later one has the last word. */
export function changesFrom<Payload>(
  options: readonly Option<Payload>[],
  values: Partial<Record<string, OptionValue>>,
  payload: Payload,
): Partial<Payload> {
  let changes: Partial<Payload> = {};
  for (const { key, set } of options) {
    const value = values[key];
    if (value !== undefined) changes = { ...changes, ...set(value, { ...payload, ...changes }) };
  }
  return changes;
}
