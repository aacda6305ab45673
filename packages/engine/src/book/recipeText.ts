// A recipe's YAML or JSON, as texts that know where they stand, so that a message can name the line.
import { isMap, isScalar, isSeq, LineCounter, parseDocument } from 'yaml';
import { UserError } from '../core/errors';
import { changesFrom, parseOption, type Form, type Option, type OptionValue } from '../tools/options';

const LONGEST_RECIPE = 500_000;

/** A set of keys with their values. */
export interface Settings {
  has: (key: string) => boolean;
  /** An error that names the key's line, or without a key the line where the settings start. */
  fault: (key: string | null, message: string) => UserError;
  /** Refuses any other key. */
  allow: (keys: readonly string[]) => void;
  texts: (key: string) => string[];
  value: <Value extends OptionValue>(key: string, form: Form) => Value | undefined;
  changes: <Payload>(options: readonly Option<Payload>[], payload: Payload) => Partial<Payload>;
  /** The settings under a key: one set, or a list of them. */
  nested: (key: string) => Settings[];
}

const plain = (name: string) => name.toLowerCase().replace(/[^a-z0-9]/g, '');

/** The name that a mistyped one most likely stands for. */
export function likeliest(typed: string, names: readonly string[]): string | undefined {
  const letters = plain(typed);
  const isNear = (name: string) => {
    let [start, end] = [0, 0];
    const shorter = Math.min(name.length, letters.length);
    while (start < shorter && name[start] === letters[start]) start++;
    while (end < shorter - start && name.at(-1 - end) === letters.at(-1 - end)) end++;
    return Math.max(name.length, letters.length) - start - end <= (shorter > 4 ? 2 : 1);
  };
  return names.find((name) => plain(name) === letters) ?? names.find((name) => isNear(plain(name)));
}

export function readSettings(text: string): Settings {
  if (text.length > LONGEST_RECIPE)
    throw new UserError(`A recipe may have up to ${LONGEST_RECIPE} characters.`);
  const lineCounter = new LineCounter();
  // A recipe that is copied from a web page has no-break spaces.
  const spaced = text
    .replace(/\r\n?/g, '\n')
    .replace(/(^|[:-])[ \u00a0]+/gm, (gap) => gap.replaceAll('\u00a0', ' '));
  // In the failsafe schema every value is a text, so a title such as 1984 or No stays one.
  const document = parseDocument(spaced, { schema: 'failsafe', lineCounter, prettyErrors: false });
  const lineAt = (offset = 0) => `line ${Math.max(1, lineCounter.linePos(offset).line)}`;
  const [broken] = document.errors;
  if (broken) {
    const advice = /DUPLICATE|TAB/.test(broken.code)
      ? ''
      : ' Check the indentation, and put quotes round a text that has a colon.';
    throw new UserError(`${lineAt(broken.pos[0])}: ${broken.message.replace(/\.$/, '')}.${advice}`);
  }

  function settingsOf(node: unknown, start: number | undefined): Settings {
    if (!isMap(node)) throw new UserError(`${lineAt(start)}: Write settings here, each as “name: value”.`);
    const pairs = new Map(
      node.items.map(({ key, value }) => [
        String(key),
        { value, at: isScalar(key) ? key.range?.[0] : start },
      ]),
    );
    const itemsOf = (key: string): unknown[] => {
      const value = pairs.get(key)?.value;
      return isSeq(value) ? value.items : value && String(value) !== '' ? [value] : [];
    };
    const settings: Settings = {
      has: (key) => pairs.has(key),
      fault: (key, message) =>
        new UserError(
          `${lineAt(pairs.get(key ?? '')?.at ?? node.range?.[0])}${key ? `, ${key}` : ''}: ${message}`,
        ),
      allow(keys) {
        const unknown = [...pairs.keys()].find((key) => !keys.includes(key));
        if (unknown === undefined) return;
        const meant = likeliest(unknown, keys);
        throw settings.fault(
          unknown,
          `There is no such key here. ${meant ? `Did you mean “${meant}”?` : `Use any of: ${keys.join(', ')}.`}`,
        );
      },
      texts: (key) =>
        itemsOf(key).map((item) => {
          if (!isScalar(item))
            throw settings.fault(
              key,
              'Give a plain value. Put quotes round a text that has a colon or starts with a sign.',
            );
          return String(item.value);
        }),
      value<Value>(key: string, form: Form) {
        if (!pairs.has(key)) return undefined;
        const texts = settings.texts(key);
        try {
          return parseOption(form, texts.join(form.kind === 'several' ? ',' : '\n').trim()) as Value;
        } catch (error) {
          throw error instanceof UserError ? settings.fault(key, error.message) : error;
        }
      },
      changes: (options, payload) =>
        changesFrom(
          options,
          Object.fromEntries(options.map(({ key, form }) => [key, settings.value(key, form)])),
          payload,
        ),
      nested: (key) => itemsOf(key).map((item) => settingsOf(item, pairs.get(key)?.at)),
    };
    return settings;
  }

  return settingsOf(document.contents, 0);
}
