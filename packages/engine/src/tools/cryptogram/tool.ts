import { array, number, object, string } from 'yup';
import { counted } from '../../core/counted';
import { childSeed, seedAt } from '../../core/random';
import { blankRows } from '../../page/blanks';
import type { Sheet } from '../../page/block';
import { panelBlock } from '../../page/panel';
import { paragraph } from '../../page/prose';
import { SMALLEST_TYPE, type Style } from '../../page/style';
import { alphabetOf } from '../../words/alphabet';
import { blockedWords } from '../../words/blocked';
import { tidyText } from '../../words/entries';
import { isLetter } from '../../words/sentences';
import { BATCH_LABELS } from '../levels';
import { among, option, ranging } from '../options';
import type { BasePayload, Tool } from '../tool';
import { BASE_DEFAULTS, BASE_FIELDS, rule, textProblems, titleRule, type Problem } from '../validation';
import { generateCryptogram } from './generate';
import { partsOf, type Cryptogram } from './puzzle';
import { cryptogramFault } from './verify';

export interface CryptogramPayload extends BasePayload {
  /** As typed. */
  sentences: string[];
  /** How many of the letters are written in. */
  starters: number;
  perPage: number;
  /** One for each sentence, or none. */
  puzzles: Cryptogram[];
}

export const MOST_SENTENCES = 200;

const LONGEST_SENTENCE = 240;
const FEWEST_LETTERS = 8;
const STARTERS = { least: 0, most: 6 };
const PER_PAGE = [1, 2, 3, 4];
/** At most, for each of those. */
const TYPE_SIZES = [20, 16, 13, 12];
const HEADING = { en: 'Cryptograms', es: 'Criptogramas', fr: 'Cryptogrammes', de: 'Kryptogramme' };
const HOW_TO_PLAY = {
  en: 'Each letter of a sentence has been swapped for another, the same one throughout, and never for itself. Write the true letter on the line above each. Short words and double letters are good places to start.',
  es: 'Cada letra de la frase se ha cambiado por otra, siempre la misma y nunca por ella misma. Escribe la letra verdadera sobre cada raya. Empieza por las palabras cortas.',
  fr: 'Chaque lettre de la phrase a été remplacée par une autre, toujours la même. Écris la vraie lettre sur chaque trait. Commence par les mots courts et les lettres doubles.',
  de: 'Jeder Buchstabe des Satzes wurde durch einen anderen ersetzt, immer durch denselben. Schreibe den richtigen auf die Linie darüber. Beginne mit kurzen Wörtern und Doppelbuchstaben.',
};

function problems({ sentences, language }: CryptogramPayload): Problem[] {
  if (sentences.length === 0) return [{ path: 'sentences', unfinished: true, message: 'Add a sentence' }];
  return sentences.flatMap((sentence, at) => {
    const path = `sentences[${at}]`;
    const isShort = partsOf(sentence, language).words.flat().filter(isLetter).length < FEWEST_LETTERS;
    const [problem] = textProblems(path, sentence, LONGEST_SENTENCE);
    return (
      problem ??
      (isShort
        ? { path, unfinished: true, message: `A sentence needs at least ${FEWEST_LETTERS} letters` }
        : [])
    );
  });
}

const blockedFor = ({ language }: CryptogramPayload) => blockedWords({ language, keepAccents: false });

function sheetOf(payload: CryptogramPayload, sentence: string, at: number, style: Style): Sheet {
  const { words, source } = partsOf(sentence, payload.language);
  const { plain = '', cipher = '', given = '' } = payload.puzzles.at(at) ?? {};
  const blanks = words.map((word) =>
    word.map((each) =>
      isLetter(each)
        ? { code: cipher[plain.indexOf(each)] ?? '·', given: given.includes(each) ? each : undefined }
        : { sign: each },
    ),
  );
  const type = (size: number) => ({ face: style.regular, size });
  const linesAt = (size: number, width: number) => [
    ...blankRows(blanks, size, width, style),
    ...paragraph(source && `— ${source}`, type(Math.max(style.smallestType, size * 0.8)), width, 'right'),
  ];
  return {
    title: tidyText(payload.title),
    label: payload.sentences.length > 1 ? `${BATCH_LABELS[payload.language].number} ${at + 1}` : '',
    note: '',
    instructions: '',
    wide: true,
    puzzle: panelBlock(
      { least: Math.max(8, style.smallestType), most: TYPE_SIZES[payload.perPage - 1], spread: 0.9, linesAt },
      style,
    ),
    answer: panelBlock(
      {
        least: SMALLEST_TYPE + 1,
        most: style.largePrint ? 14 : 11,
        linesAt: (size, width) => paragraph(tidyText(sentence), type(size), width),
      },
      style,
    ),
  };
}

export const cryptogramTool: Tool<CryptogramPayload> = {
  id: 'cryptogram',
  name: 'Cryptogram',
  keyword: 'cryptogram',
  defaults: { ...BASE_DEFAULTS, title: 'Cryptograms', sentences: [], starters: 2, perPage: 2, puzzles: [] },
  example: {
    sentences: [
      'A journey of a thousand miles begins with a single step.',
      'The early bird catches the worm, but the second mouse gets the cheese.',
    ],
  },
  blank: { puzzles: [] },
  schema: object({
    ...BASE_FIELDS,
    sentences: array(string().defined()).max(MOST_SENTENCES).required(),
    starters: number().integer().min(STARTERS.least).max(STARTERS.most).required(),
    perPage: number().oneOf(PER_PAGE).required(),
    puzzles: array(
      object({
        plain: string().required(),
        cipher: string().required(),
        given: string().defined(),
      }).required(),
    )
      .max(MOST_SENTENCES)
      .required(),
  })
    .test(titleRule)
    .test(rule(problems)),
  options: [
    option('starters', 'Starter letters', ranging(STARTERS), {
      hint: 'The most frequent letters are written in',
    }),
    option('perPage', 'Puzzles per page', among(PER_PAGE)),
  ],
  inBooks: {
    heading: ({ language }) => HEADING[language],
    howToPlay: ({ language }) => HOW_TO_PLAY[language],
    singles: (payload) =>
      payload.sentences.map((sentence, at) => ({
        ...payload,
        sentences: [sentence],
        seed: seedAt(payload.seed, at),
        puzzles: payload.puzzles.slice(at, at + 1),
      })),
  },
  withLines: (lines) => ({ sentences: [...lines] }),
  recipe: ({ sentences, language, starters }) => [
    sentences.map((sentence) => partsOf(sentence, language).words.flat().filter(isLetter).join('')),
    starters,
  ],
  isGenerated: ({ puzzles }) => puzzles.length > 0,
  *generate(payload) {
    const { sentences, language, starters, seed } = payload;
    const puzzles: Cryptogram[] = [];
    for (const sentence of sentences) {
      const { words } = partsOf(sentence, language);
      const alphabet = alphabetOf(words.flat().filter(isLetter).join(''), language);
      puzzles.push(
        generateCryptogram(
          { words, alphabet, blocked: blockedFor(payload), starters },
          childSeed(seed, puzzles.length),
        ),
      );
      yield puzzles.length / sentences.length;
    }
    return { ...payload, puzzles };
  },
  verify(payload, age) {
    const { sentences, puzzles, language } = payload;
    if (puzzles.length !== sentences.length) return ['There is not one puzzle for each sentence.'];
    return puzzles.flatMap((puzzle, at) => {
      const fault = cryptogramFault(
        partsOf(sentences[at], language).words,
        age === 'new' ? blockedFor(payload) : [],
        puzzle,
      );
      return fault ? [`Puzzle ${at + 1} ${fault}.`] : [];
    });
  },
  report: ({ puzzles }) => ({ summary: counted(puzzles.length, 'puzzle'), warnings: [] }),
  layout: (payload, style) => ({
    sheets: (payload.sentences.length > 0 ? payload.sentences : ['']).map((sentence, at) =>
      sheetOf(payload, sentence, at, style),
    ),
    puzzlesPerPage: payload.perPage,
    answersPerPage: 9,
    remedy: payload.perPage > 1 ? 'put fewer puzzles on a page' : 'shorten the sentence',
  }),
};
