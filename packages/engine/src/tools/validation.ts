import { boolean, number, string, ValidationError, type Schema, type TestConfig } from 'yup';
import { LANGUAGES } from '../core/language';
import { printingFault } from '../core/printable';
import { MAX_SEED } from '../core/random';
import { FAMILY_IDS } from '../page/families';
import { THEME_IDS } from '../page/themes';
import { tidyText } from '../words/entries';
import type { BasePayload, Kind } from './tool';

export interface Problem {
  /** The field, such as `title` or `words[3]`. */
  path: string;
  message: string;
  /** Work that is only unfinished can be saved. Anything else blocks Save as well as Generate. */
  unfinished?: boolean;
}

export const LONGEST_TITLE = 60;

export const BASE_DEFAULTS: BasePayload = {
  title: '',
  theme: 'classic',
  font: null,
  language: 'en',
  largePrint: false,
  nameLine: false,
  seed: 1,
};

export const BASE_FIELDS = {
  title: string().defined(),
  theme: string().oneOf(THEME_IDS).required(),
  font: string().oneOf(FAMILY_IDS).nullable().defined(),
  language: string().oneOf(LANGUAGES).required(),
  largePrint: boolean().required(),
  nameLine: boolean().required(),
  seed: number().integer().min(0).max(MAX_SEED).required(),
};

/**
 * A test of what the user entered, as opposed to a payload's shape. Rules see only well-shaped payloads,
 * and do not run on loading: a draft may break them, and a stricter rule must not lock out stored work.
 */
export function rule<Payload>(find: (payload: Payload) => Problem[]): TestConfig {
  return {
    name: 'rule',
    test(payload, { options, createError }) {
      const problems = (options.context as { rules: boolean }).rules ? find(payload as Payload) : [];
      const errors = problems.map(({ path, message, unfinished }) =>
        // As a function, or yup would fill in any ${...} in the user's text.
        createError({ path, message: () => message, type: unfinished ? 'unfinished' : 'rule' }),
      );
      return errors.length === 0 || new ValidationError(errors);
    },
  };
}

/** Why a line of the user's text cannot be printed. */
export function textProblems(path: string, text: string, longest: number): Problem[] {
  const tidy = tidyText(text);
  const message =
    tidy.length > longest
      ? `Use ${longest} characters or fewer (this has ${tidy.length})`
      : printingFault(tidy);
  return message ? [{ path, message }] : [];
}

export const titleRule = rule<BasePayload>(({ title }) => textProblems('title', title, LONGEST_TITLE));

function validate(schema: Schema, value: unknown, rules: boolean): Problem[] {
  try {
    schema.validateSync(value, {
      strict: true,
      abortEarly: !rules,
      disableStackTrace: true,
      context: { rules },
    });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return (error.inner.length > 0 ? error.inner : [error]).map(({ path = '', message, type }) => ({
      path,
      // yup goes on to quote the whole value.
      message: type === 'typeError' ? message.split(', but the final value')[0] : message,
      unfinished: type === 'unfinished',
    }));
  }
}

/** What keeps data of unknown origin from having the schema's shape. */
export const shapeFault = (schema: Schema, value: unknown): string | undefined =>
  validate(schema, value, false)[0]?.message;

// An editor asks several times for each change.
const knownProblems = new WeakMap<BasePayload, Problem[]>();

/** What the user must put right in a well-shaped payload. */
export function problemsOf(tool: Kind, payload: BasePayload): Problem[] {
  const problems = knownProblems.get(payload) ?? validate(tool.schema, payload, true);
  knownProblems.set(payload, problems);
  return problems;
}

/** Copies only what leads to the text, so that what is remembered of the rest still holds. */
function emptiedAt(value: unknown, [key, ...rest]: string[]): unknown {
  if (key === undefined) return typeof value === 'string' ? '' : value;
  const changed = { [key]: emptiedAt((value as Record<string, unknown>)[key], rest) };
  return Object.assign(Array.isArray(value) ? [...(value as unknown[])] : { ...(value as object) }, changed);
}

/** For a preview, which stays in view while a text's fault is shown at its field. */
export function withoutFaultyTexts<Payload extends BasePayload>(
  tool: Kind<Payload>,
  payload: Payload,
): Payload {
  const faulty = problemsOf(tool, payload).filter(({ unfinished }) => !unfinished);
  if (faulty.length === 0) return payload;
  return faulty.reduce(
    (tidy, { path }) => emptiedAt(tidy, path.split(/[.[\]]+/).filter(Boolean)) as Payload,
    payload,
  );
}
