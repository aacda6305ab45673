/** What the app offers when the guess is wrong. The command takes any WHATWG name. */
export const ENCODINGS = [
  { id: 'utf-8', label: 'Unicode' },
  { id: 'windows-1252', label: 'Western' },
  { id: 'windows-1250', label: 'Central European' },
  { id: 'windows-1251', label: 'Cyrillic' },
  { id: 'windows-1253', label: 'Greek' },
  { id: 'windows-1254', label: 'Turkish' },
  { id: 'windows-1257', label: 'Baltic' },
  { id: 'macintosh', label: 'Old Mac' },
  { id: 'utf-16le', label: 'UTF-16' },
] as const;
