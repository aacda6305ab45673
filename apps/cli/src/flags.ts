// The flags that every printing command shares, and the settings that they stand for.
import { messageOf } from '@puzzle-book/engine/core/errors';
import { LANGUAGES, type Language } from '@puzzle-book/engine/core/language';
import { MAX_SEED } from '@puzzle-book/engine/core/random';
import { RESOLUTIONS } from '@puzzle-book/engine/export/files';
import { FAMILY_IDS, type FamilyId } from '@puzzle-book/engine/page/families';
import { MARGIN_MM, type PageSetup } from '@puzzle-book/engine/page/setup';
import { THEME_IDS, type ThemeId } from '@puzzle-book/engine/page/themes';
import {
  among,
  changesFrom,
  parseOption,
  ranging,
  typedAs,
  type Form,
} from '@puzzle-book/engine/tools/options';
import type { BasePayload, Tool } from '@puzzle-book/engine/tools/tool';
import { Command, InvalidArgumentError, Option } from 'commander';

const PAGES = { a4: 'A4', letter: 'LETTER', '6x9': '6x9', '8.5x11': '8_5x11', '8x10': '8x10' } as const;
const SOLUTIONS = { end: 'end', 'after-each': 'afterEach', separate: 'separate', none: undefined } as const;

export interface PrintFlags {
  output?: string;
  title?: string;
  theme?: ThemeId;
  font?: FamilyId;
  largePrint?: boolean;
  nameLine?: boolean;
  page?: keyof typeof PAGES;
  landscape?: boolean;
  margin?: number;
  solutions?: keyof typeof SOLUTIONS;
  dpi: number;
}

export interface MakeFlags extends PrintFlags {
  seed?: number;
  language?: Language;
}

const parser =
  <Value>(form: Form) =>
  (typed: string): Value => {
    try {
      return parseOption(form, typed) as Value;
    } catch (error) {
      throw new InvalidArgumentError(messageOf(error));
    }
  };

const choice = (flags: string, about: string, values: readonly (string | number)[]): Option =>
  new Option(flags, `${about}: ${values.join(', ')}`).argParser(parser(among(values)));

export const numberFrom = (least: number, most: number, kind: 'whole number' | 'number' = 'whole number') =>
  parser<number>(ranging({ least, most }, kind === 'number'));

/** Gives a command the flags of a tool's own options. */
export function withToolFlags<Payload extends BasePayload>(command: Command, tool: Tool<Payload>): Command {
  for (const { key, label, hint, form, get } of tool.options) {
    const name = key.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
    const about = [label, hint].filter(Boolean).join('. ');
    const usual = `(default: ${get(tool.defaults) ?? 'auto'})`;
    if (form.kind === 'switch') {
      command
        .option(`--${name}`, `${about} ${usual}`)
        .addOption(new Option(`--no-${name}`).hideHelp(!get(tool.defaults)));
      continue;
    }
    const [argument, range] =
      form.kind === 'number'
        ? ['<n>', `: ${form.least} to ${form.most} ${usual}`]
        : 'values' in form
          ? [
              form.kind === 'several' ? '<list>' : '<choice>',
              `: ${form.values.map(typedAs).join(', ')} ${usual}`,
            ]
          : form.kind === 'wording'
            ? ['[text]', '; without a text, the standard one']
            : ['<text>', ''];
    // Only checked here, and read later: commander takes a parser's `null` for no value.
    command.option(`--${name} ${argument}`, about + range, (typed: string) => {
      parser(form)(typed);
      return typed;
    });
  }
  return command;
}

/** What those flags change in a payload. */
export function toolSettings<Payload extends BasePayload>(
  tool: Tool<Payload>,
  flags: object,
  payload: Payload,
): Partial<Payload> {
  const typed = flags as Partial<Record<string, string | number | boolean>>;
  const values = tool.options.flatMap(({ key, form }) =>
    typed[key] === undefined ? [] : [[key, parseOption(form, String(typed[key]))]],
  );
  return changesFrom(tool.options, Object.fromEntries(values), payload);
}

export const pageCommand = (name: string): Command =>
  new Command(name)
    .option('-o, --output <file>', 'a .pdf, .png or .svg, or .json for the project')
    .option('--title <text>', 'an empty title prints none')
    .addOption(choice('--theme <name>', 'the design', THEME_IDS))
    .addOption(choice('--font <name>', 'instead of the theme’s font', FAMILY_IDS))
    .option('--name-line', 'a line for name and date')
    .option('--no-name-line')
    .addOption(choice('--page <size>', 'the paper', Object.keys(PAGES)))
    .option('--landscape', 'turn the page on its side')
    .option('--no-landscape')
    .option('--margin <mm>', 'from 5 to 30', numberFrom(MARGIN_MM.least, MARGIN_MM.most, 'number'))
    .addOption(choice('--dpi <n>', 'for PNG', RESOLUTIONS).default(300));

export const printCommand = (name: string): Command =>
  pageCommand(name)
    .option('--large-print', 'type of 16 pt or more')
    .option('--no-large-print')
    .addOption(choice('--solutions <where>', 'where the answers go', Object.keys(SOLUTIONS)));

export const makeCommand = (name: string): Command =>
  printCommand(name)
    .option('--seed <n>', 'the same seed gives the same puzzle', numberFrom(0, MAX_SEED))
    .addOption(choice('--language <code>', 'for labels and spelling', LANGUAGES));

type Given<Settings> = { [Name in keyof Settings]?: Exclude<Settings[Name], undefined> };

/** Without the settings whose flags were not given. */
export const given = <Settings extends object>(settings: Settings): Given<Settings> =>
  Object.fromEntries(Object.entries(settings).filter(([, value]) => value !== undefined)) as Given<Settings>;

export const styleSettings = ({
  title,
  theme,
  font,
  largePrint,
  nameLine,
}: PrintFlags): Partial<BasePayload> => given({ title, theme, font, largePrint, nameLine });

export const pageSettings = ({ page, landscape, margin, solutions }: PrintFlags): Partial<PageSetup> =>
  given<Partial<PageSetup>>({
    size: page && PAGES[page],
    orientation: landscape === undefined ? undefined : landscape ? 'landscape' : 'portrait',
    marginMm: margin,
    includeSolutions: solutions && solutions !== 'none',
    solutionPlacement: solutions && SOLUTIONS[solutions],
  });
