// What KDP charges and pays, from the same pages as kdp.ts. These are estimates.
import { KDP, trimInches, type PaperId, type Stock } from './kdp';

/** Up to `pages`, a book costs `flat`. Above, it costs `base` and so much a page. Each pair is regular, large. */
interface Tariff {
  short?: { pages: number; flat: [number, number] };
  base: number;
  perPage: [number, number];
}

interface Market {
  name: string;
  sign: string;
  /** The least price that earns the higher rate. */
  threshold: number;
  tariffs: { black: Tariff } & Partial<Record<PaperId, Tariff>>;
}

export const MARKETS = {
  us: {
    name: 'US',
    sign: '$',
    threshold: 9.99,
    tariffs: {
      black: { short: { pages: 110, flat: [2.3, 2.84] }, base: 1, perPage: [0.012, 0.017] },
      'standard-color': { base: 1, perPage: [0.0255, 0.0402] },
      'premium-color': { short: { pages: 40, flat: [3.6, 4.2] }, base: 1, perPage: [0.065, 0.08] },
    },
  },
  uk: {
    name: 'UK',
    sign: '£',
    threshold: 7.99,
    tariffs: { black: { short: { pages: 110, flat: [1.93, 2.15] }, base: 0.85, perPage: [0.01, 0.012] } },
  },
  eu: {
    name: 'EU',
    sign: '€',
    threshold: 9.99,
    tariffs: { black: { short: { pages: 110, flat: [2.05, 2.48] }, base: 0.75, perPage: [0.012, 0.016] } },
  },
} satisfies Record<string, Market>;

export type MarketId = keyof typeof MARKETS;

export const MARKET_IDS = Object.keys(MARKETS) as MarketId[];
export const PRICE = { least: 0, most: 250 };

const RATE = { low: 0.5, high: 0.6 };
/** Keeps a sum such as 1.005 from rounding as the float just under it. */
const NUDGE = 1e-7;

const inCents = (amount: number) => Math.round(amount * 100 + NUDGE) / 100;
const upToCents = (amount: number) => Math.ceil(amount * 100 - NUDGE) / 100;

export interface Earnings {
  cost: number;
  lowestPrice: number;
  /** Negative under the lowest price. */
  royalty: number;
}

/** `null` where we have no figures, which is for color outside the US. */
export function earningsOf(
  book: Stock & { market: MarketId; price: number },
  pages: number,
): Earnings | null {
  const { threshold, tariffs }: Market = MARKETS[book.market];
  const tariff = book.paper === 'white' || book.paper === 'cream' ? tariffs.black : tariffs[book.paper];
  if (!tariff) return null;
  const size = trimInches(book.trim).width > KDP.widestRegular ? 1 : 0;
  const { short, base, perPage } = tariff;
  const cost = inCents(short && pages <= short.pages ? short.flat[size] : base + pages * perPage[size]);
  return {
    cost,
    lowestPrice: Math.min(upToCents(cost / RATE.low), Math.max(threshold, upToCents(cost / RATE.high))),
    royalty: inCents(book.price * (book.price >= threshold ? RATE.high : RATE.low) - cost),
  };
}

export const money = (amount: number, market: MarketId): string =>
  `${amount < 0 ? '−' : ''}${MARKETS[market].sign}${Math.abs(amount).toFixed(2)}`;
