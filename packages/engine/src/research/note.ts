import { mixed, number, object, string } from 'yup';
import { TRIM_IDS, type TrimId } from '../book/kdp';
import { MARKET_IDS, type MarketId } from '../book/money';

export interface Competitor {
  title: string;
  price: number;
  reviews: number;
  /** 0 for a book that has none yet. */
  rating: number;
  pages: number | null;
}

export interface Note {
  id: string;
  keyword: string;
  createdAt: string;
  updatedAt: string;
  competitors: Competitor[];
  notes: string;
  /** For the royalty estimate. */
  market: MarketId;
  trim: TrimId;
}

export const MOST_COMPETITORS = 10_000;
export const LONGEST_NOTES = 20_000;

const KEYWORD_FAULT = 'A keyword needs 1 to 80 characters';

export const keywordField = string()
  .required(KEYWORD_FAULT)
  .matches(/\S/, KEYWORD_FAULT)
  .max(80, KEYWORD_FAULT);

const upTo = (most: number, fault: string) =>
  number().typeError(fault).min(0, fault).max(most, fault).required(fault);
const counting = (most: number, fault: string) => upTo(most, fault).integer(fault);

export const COMPETITOR_FIELDS = {
  title: string().required('Type the title').max(300, 'Use 300 characters or fewer'),
  price: upTo(100_000, 'Type a price, such as 7.99'),
  reviews: counting(1e8, 'Type a whole number of reviews, such as 1,204'),
  rating: upTo(5, 'Type a rating from 0 to 5, such as 4.5'),
  pages: counting(100_000, 'Type a whole number of pages, or leave it empty').nullable().defined(),
};

// One test for the whole list: a schema for each row would make every save of a long note slow.
const areCompetitors = (value: unknown): value is Competitor[] =>
  Array.isArray(value) &&
  value.length <= MOST_COMPETITORS &&
  value.every(
    (each) =>
      typeof each?.title === 'string' &&
      [each.price, each.reviews, each.rating, each.pages === null ? 0 : each.pages].every(
        (figure) => Number.isFinite(figure) && figure >= 0,
      ),
  );

export const noteSchema = object({
  keyword: keywordField,
  competitors: mixed(areCompetitors).required(),
  notes: string().max(LONGEST_NOTES).defined(),
  market: string().oneOf(MARKET_IDS).required(),
  trim: string().oneOf(TRIM_IDS).required(),
});

export const newNote = (keyword: string, id: string, now: string): Note => ({
  id,
  keyword: keyword.trim(),
  createdAt: now,
  updatedAt: now,
  competitors: [],
  notes: '',
  market: 'us',
  trim: '8.5x11',
});
