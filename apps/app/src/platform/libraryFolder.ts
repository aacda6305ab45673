import { Directory, File, Paths } from 'expo-file-system';

// Part by part, so that expo-file-system escapes each name.
const partsOf = (path: string) => ['library', ...path.split('/')];

export const fileAt = (path: string): File => new File(Paths.document, ...partsOf(path));

export const folderAt = (path: string): Directory => new Directory(Paths.document, ...partsOf(path));
