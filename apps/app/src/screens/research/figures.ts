import { money, type MarketId } from '@puzzle-book/engine/book/money';

export const NONE = '—';

const grouped = (value: number) => String(value).replace(/\B(?=(\d{3})+(\.|$))/g, ',');

export const shownCount = (value?: number | null): string =>
  typeof value === 'number' ? grouped(Math.round(value * 10) / 10) : NONE;

export const shownPrice = (value?: number): string => value?.toFixed(2) ?? NONE;

export const shownMoney = (value: number | undefined, market: MarketId): string =>
  value === undefined ? NONE : money(value, market);
