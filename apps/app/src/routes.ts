import type { Book } from '@puzzle-book/engine/book/book';
import type { Place } from '@puzzle-book/engine/book/sections';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Home: undefined;
  ToolPicker: undefined;
  /** `tool` starts a new project if there is none with this id. `draft` picks one of several drafts.
   * `piece` opens one puzzle of the book whose editor has that key. */
  Editor: { id: string; tool?: string; draft?: string; piece?: Place & { book: string } };
  NewBook: Partial<Pick<Book, 'title' | 'price' | 'market'>> | undefined;
  Research: undefined;
  Note: { id: string };
  Settings: undefined;
  PageSetup: { editor: string };
  Export: { editor: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
