// Amazon KDP's paperback rules, in inches, as its help pages gave them from August to October 2026.

const PAGES = { white: 828, cream: 776 };
const PAGES_8_25 = { white: 800, cream: 750 };
const PAGES_8_5 = { white: 590, cream: 550 };

/** Each is named by its width and height, and gives the most pages that it may have. */
const TRIMS = {
  '5x8': PAGES,
  '5.06x7.81': PAGES,
  '5.25x8': PAGES,
  '5.5x8.5': PAGES,
  '6x9': PAGES,
  '6.14x9.21': PAGES,
  '6.69x9.61': PAGES,
  '7x10': PAGES,
  '7.44x9.69': PAGES,
  '7.5x9.25': PAGES,
  '8x10': PAGES,
  '8.25x6': PAGES_8_25,
  '8.25x8.25': PAGES_8_25,
  '8.5x8.5': PAGES_8_5,
  '8.5x11': PAGES_8_5,
  '8.27x11.69': { white: 780, cream: 730 },
};

export type TrimId = keyof typeof TRIMS;

export const TRIM_IDS = Object.keys(TRIMS) as TrimId[];

export const PAPERS = {
  white: { name: 'Black ink, white paper', thickness: 0.002252, pages: { least: 24, most: Infinity } },
  cream: { name: 'Black ink, cream paper', thickness: 0.0025, pages: { least: 24, most: Infinity } },
  'standard-color': { name: 'Standard color', thickness: 0.002252, pages: { least: 72, most: 600 } },
  'premium-color': { name: 'Premium color', thickness: 0.002347, pages: { least: 24, most: Infinity } },
};

export type PaperId = keyof typeof PAPERS;

export const PAPER_IDS = Object.keys(PAPERS) as PaperId[];

export const KDP = {
  bleed: 0.125,
  gutters: [
    { pages: 150, width: 0.375 },
    { pages: 300, width: 0.5 },
    { pages: 500, width: 0.625 },
    { pages: 700, width: 0.75 },
    { pages: Infinity, width: 0.875 },
  ],
  outside: { plain: 0.25, withBleed: 0.375 },
  /** A wider trim costs more to print. */
  widestRegular: 6.12,
  lightestGray: 0.1,
  blanksInARow: 2,
  fileMb: 650,
  coverTextInset: 0.25,
  spineText: { leastPages: 80, clear: 0.0625 },
  barcode: { width: 2, height: 1.2, inset: 0.25 },
};

export interface Stock {
  trim: TrimId;
  paper: PaperId;
}

export function trimInches(trim: TrimId): { width: number; height: number } {
  const [width, height] = trim.split('x').map(Number);
  return { width, height };
}

export const trimName = (trim: TrimId): string => `${trim.replace('x', '×')} in`;

export const isColor = (paper: PaperId): boolean => paper.endsWith('color');

export function pageRange({ trim, paper }: Stock): { least: number; most: number } {
  const { least, most } = PAPERS[paper].pages;
  return { least, most: Math.min(most, TRIMS[trim][paper === 'cream' ? 'cream' : 'white']) };
}

export const gutterFor = (pages: number): number =>
  Math.min(...KDP.gutters.filter((gutter) => pages <= gutter.pages).map(({ width }) => width));

export function coverInches({ trim, paper }: Stock, pages: number) {
  const { width, height } = trimInches(trim);
  const spine = pages * PAPERS[paper].thickness;
  return { spine, width: 2 * (width + KDP.bleed) + spine, height: height + 2 * KDP.bleed };
}
