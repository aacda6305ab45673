// What the fallback font draws without special shaping. A test holds these ranges against the font files.
const UNPRINTABLE =
  /[^\x20-\x7e\xa0-\u0377\u037a-\u037f\u0384-\u038a\u038c\u038e-\u03a1\u03a3-\u03e1\u03f0-\u052f\u1d00-\u1df9\u1e00-\u1f15\u1f18-\u1f1d\u1f20-\u1f45\u1f48-\u1f4d\u1f50-\u1f57\u1f59\u1f5b\u1f5d\u1f5f-\u1f7d\u1f80-\u1fb4\u1fb6-\u1fc4\u1fc6-\u1fd3\u1fd6-\u1fdb\u1fdd-\u1fef\u1ff2-\u1ff4\u1ff6-\u1ffe\u2000-\u200a\u2010-\u2027\u202f-\u205f\u2070\u2071\u2074-\u208e\u2090-\u209c\u20a0-\u20c0\u2100-\u215f\u2212\u2c60-\u2c7f\ufb00-\ufb06]/u;

/** The first character of `text` that would print as a blank or a box. */
export function firstUnprintable(text: string): string | undefined {
  return UNPRINTABLE.exec(text)?.[0];
}

/** Why `text` cannot be printed, if it cannot. */
export function printingFault(text: string): string | undefined {
  const character = firstUnprintable(text);
  return character && `The fonts cannot print “${character}”. They have Latin, Greek and Cyrillic letters`;
}
