import { create, type Font } from 'fontkit';
import { FALLBACK_FAMILY, FAMILIES, type FaceName, type FamilyId, type Weight } from './families';

/** Lengths are in ems. `top` and `bottom` measure the ink upward from the baseline. */
export interface Glyph {
  id: number;
  text: string;
  advance: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** How a glyph moves when it follows another: kerning moves the pen, and a mark only itself. */
interface PairShift {
  kern: number;
  markX: number;
  markY: number;
}

export interface Face {
  name: FaceName;
  bytes: Uint8Array;
  font: Font;
  capHeight: number;
  xHeight: number;
  glyph: (character: string) => Glyph | null;
  /** One shift for each glyph of a word, from the glyph before it. */
  shifts: (word: readonly Glyph[]) => PairShift[];
  /** This face if it draws all of `text`, or else the fallback, so that no word mixes two fonts. */
  covering: (text: string) => Face;
}

export type Fonts = (family: FamilyId, weight: Weight) => Face;

const NO_SHIFT: PairShift = { kern: 0, markX: 0, markY: 0 };

/** A character is always its own glyph, so that a PDF's text reads as it was typed. */
const NO_SUBSTITUTION = Object.fromEntries(
  'liga clig rlig calt rclt ccmp locl rvrn frac numr dnom'.split(' ').map((feature) => [feature, false]),
);

const pairKey = (first: Glyph, second: Glyph) => first.id * 0x10000 + second.id;

function openFace(name: FaceName, bytes: Uint8Array, fallback: () => Face): Face {
  const font = create(bytes) as Font;
  const em = font.unitsPerEm;
  const glyphs = new Map<string, Glyph | null>();
  const shifts = new Map<number, PairShift>();

  function readGlyph(text: string): Glyph | null {
    const codePoint = text.codePointAt(0) ?? 0;
    if (!font.hasGlyphForCodePoint(codePoint)) return null;
    const { id, advanceWidth, cbox } = font.glyphForCodePoint(codePoint);
    const ink = (value: number) => (Number.isFinite(value) ? value / em : 0);
    const { minX, maxX, minY, maxY } = cbox;
    return {
      id,
      text,
      advance: advanceWidth / em,
      left: ink(minX),
      right: ink(maxX),
      top: ink(maxY),
      bottom: ink(minY),
    };
  }

  // fontkit's layout is slow, so it sees each pair once, and never a whole book's words. Line breaks keep
  // the pairs of one call from affecting each other.
  function readShifts(pairs: Glyph[][]): void {
    const text = pairs.map(([first, second]) => first.text + second.text).join('\n');
    const mark = pairs.some(([, second]) => second.advance === 0);
    const { positions } = font.layout(text, { ...NO_SUBSTITUTION, mark, mkmk: false });
    pairs.forEach(([first, second], at) => {
      const { xOffset, yOffset } = positions[3 * at + 1];
      const kern = positions[3 * at].xAdvance / em - first.advance;
      shifts.set(pairKey(first, second), { kern, markX: xOffset / em, markY: yOffset / em });
    });
  }

  const face: Face = {
    name,
    bytes,
    font,
    capHeight: font.capHeight / em,
    xHeight: font.xHeight / em,
    glyph(character) {
      let glyph = glyphs.get(character);
      if (glyph === undefined) glyphs.set(character, (glyph = readGlyph(character)));
      return glyph;
    },
    shifts(word) {
      const pairs = word.slice(1).map((second, at) => [word[at], second]);
      const unknown = pairs.filter(([first, second]) => !shifts.has(pairKey(first, second)));
      if (unknown.length > 0) readShifts(unknown);
      return word.map((glyph, at) => (at > 0 && shifts.get(pairKey(word[at - 1], glyph))) || NO_SHIFT);
    },
    covering(text) {
      for (let at = 0; at < text.length; at++) if (!face.glyph(text[at])) return fallback();
      return face;
    },
  };
  return face;
}

/** Each face is read and parsed on first use. */
export function createFonts(read: (name: FaceName) => Uint8Array): Fonts {
  const faces = new Map<FaceName, Face>();
  return function fonts(family, weight): Face {
    const name = FAMILIES[family][weight];
    let face = faces.get(name);
    if (!face) faces.set(name, (face = openFace(name, read(name), () => fonts(FALLBACK_FAMILY, weight))));
    return face;
  };
}
