import { pageRange } from '../book/kdp';
import { earningsOf } from '../book/money';
import { clamp } from '../core/clamp';
import type { Note } from './note';

export interface Metrics {
  avgPrice: number;
  avgReviews: number;
  score: number;
  opportunity: 'High' | 'Medium' | 'Low';
  medianPrice: number;
  medianReviews: number;
  /** Each is `null` where no competitor gives what it needs. */
  avgRating: number | null;
  avgPages: number | null;
  /** Of a black-and-white book at the median price, as near the median length as KDP prints. */
  estimate: { pages: number; royalty: number } | null;
}

export const HOW_SCORED =
  'The score is 20 × log10(1 + average reviews), plus 2 for each competitor, up to 100. So it rises with each row that you add: compare notes of like length.';

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

function median(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

function estimateOf({ market, trim }: Note, price: number, lengths: number[]): Metrics['estimate'] {
  const stock = { trim, paper: 'white' } as const;
  const { least, most } = pageRange(stock);
  const pages = clamp(least, 2 * Math.ceil(median(lengths) / 2), most);
  const earnings = earningsOf({ ...stock, market, price }, pages);
  return earnings && { pages, royalty: earnings.royalty };
}

/** `null` for a note with no competitors. */
export function metricsOf(note: Note): Metrics | null {
  const { competitors } = note;
  if (competitors.length === 0) return null;
  const [prices, reviews, ratings, lengths] = (['price', 'reviews', 'rating', 'pages'] as const).map(
    (field) =>
      competitors
        .map((each) => each[field] ?? 0)
        .filter((value) => value > 0 || field === 'price' || field === 'reviews'),
  );
  const avgReviews = mean(reviews);
  const score = Math.min(100, Math.round(20 * Math.log10(1 + avgReviews) + (10 * competitors.length) / 5));
  const medianPrice = Math.round(median(prices) * 100) / 100;
  return {
    avgPrice: mean(prices),
    avgReviews,
    score,
    opportunity: score < 40 ? 'High' : score < 70 ? 'Medium' : 'Low',
    medianPrice,
    medianReviews: median(reviews),
    avgRating: ratings.length > 0 ? mean(ratings) : null,
    avgPages: lengths.length > 0 ? mean(lengths) : null,
    estimate: lengths.length > 0 ? estimateOf(note, medianPrice, lengths) : null,
  };
}
