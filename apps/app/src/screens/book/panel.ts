import type { Book } from '@puzzle-book/engine/book/book';
import type { Proof } from '@puzzle-book/engine/book/proof';
import type { Place } from '@puzzle-book/engine/book/sections';
import type { BookSession } from '../../book/workshop';

/** What every part of the book editor is handed. */
export interface BookPanelProps {
  session: BookSession;
  book: Book;
  proof?: Proof;
  faultOf: (path: string) => string | undefined;
  /** Makes a change that may be refused, and shows why if it is. */
  change: (work: (book: Book) => Book, field?: string) => void;
  showPage: (page: number) => void;
  editPiece: (place: Place) => void;
}
