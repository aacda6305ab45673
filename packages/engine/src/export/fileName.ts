const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
/** At four bytes a character, with a suffix, this stays under the 255 bytes of a file name. */
const LONGEST_STEM = 58;

/** What a user typed, as a file name without its ending that every system accepts. */
export function fileStem(typed: string): string {
  const plain = typed
    .replace(/\.(pdf|png|zip)\s*$/i, '')
    .replace(/[\u0000-\u001f\u007f<>:"/\\|?*%#[\]{}^`\u202a-\u202e\u2066-\u2069]/g, ' ')
    .replace(/\s+/g, ' ');
  const stem = Array.from(plain)
    .slice(0, LONGEST_STEM)
    .join('')
    .replace(/^[ .-]+|[ .]+$/g, '');
  return stem.replace(RESERVED_ON_WINDOWS, '$1_') || 'Puzzle';
}
