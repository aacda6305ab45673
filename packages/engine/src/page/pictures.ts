// Finding the pictures on a page.
import { POINTS_PER_INCH } from '../core/units';
import { framedSize } from './framing';
import { group, walkAsDrawn, type Item, type Page, type PictureItem } from './model';

export const MISSING_PHOTO = 'Source image missing — pick again';

export function picturesOn(page: Pick<Page<unknown>, 'draw'>): PictureItem[] {
  const pictures: PictureItem[] = [];
  walkAsDrawn(page.draw(), (item) => item.kind === 'picture' && pictures.push(item));
  return pictures;
}

/** The pixels of its source that go to an inch of the page. */
export const dpiOf = ({ photo, width }: PictureItem): number =>
  (framedSize(photo).width * POINTS_PER_INCH) / width;

function findPlate(items: readonly Item[]): Page | undefined {
  for (const item of items) {
    if (item.kind !== 'group') continue;
    const found = item.plate
      ? { ...item.plate, draw: () => [group(0, 0, item.items)] }
      : findPlate(item.items);
    if (found) return found;
  }
  return undefined;
}

/** The part of a page that its picture fills, as a page of its own. */
export const plateOf = (page: Page): Page => findPlate(page.draw()) ?? page;
