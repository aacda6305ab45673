import { readLines } from '@puzzle-book/engine/words/readLines';
import { useFileImport } from '../../screens/editor/FileImport';

export const linesIn = (text: string): string[] => readLines(text).map((line) => line.text);

export const useSentenceImport = (onAdd: (lines: string[]) => void) =>
  useFileImport<{ text: string }>({
    noun: 'sentence',
    read: (readers) => readers.text,
    namesOf: ({ text }) => linesIn(text),
    onAdd: ({ text }) => onAdd(linesIn(text)),
  });
