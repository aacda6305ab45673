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
  shift: (first: Glyph, second: Glyph) => PairShift;
  /** This face if it draws all of `text`, or else the fallback, so that no word mixes two fonts. */
  covering: (text: string) => Face;
}

export type Fonts = (family: FamilyId, weight: Weight) => Face;

const NO_SHIFT: PairShift = { kern: 0, markX: 0, markY: 0 };

/** A character is always its own glyph, so that a PDF's text reads as it was typed. */
const NO_SUBSTITUTION = Object.fromEntries(
  'liga clig rlig calt rclt ccmp locl rvrn frac numr dnom'.split(' ').map((feature) => [feature, false]),
);

const PAIRS_READ_SINGLY = 120;
const LIKE_CHARACTERS = ['abcdefghijklmnopqrstuvwxyz', 'ABCDEFGHIJKLMNOPQRSTUVWXYZ', '0123456789'];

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

  // A call to fontkit's layout costs as much as a dozen glyphs. One page needs few pairs, and reads them
  // singly. A book needs most, and reads each glyph against all of the characters like the one wanted.
  function readShifts(first: Glyph, wanted: Glyph): void {
    const groups = shifts.size < PAIRS_READ_SINGLY ? [] : LIKE_CHARACTERS;
    const alike = groups.find((characters) => characters.includes(wanted.text)) ?? wanted.text;
    const seconds = Array.from(alike).flatMap((character) => face.glyph(character) ?? []);
    const features = { ...NO_SUBSTITUTION, mark: wanted.advance === 0, mkmk: false };
    const { positions } = font.layout(seconds.map(({ text }) => first.text + text).join(''), features);
    if (positions.length !== 2 * seconds.length) return;
    seconds.forEach((second, at) => {
      const { xOffset, yOffset } = positions[2 * at + 1];
      const kern = positions[2 * at].xAdvance / em - first.advance;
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
    shift(first, second) {
      const pair = pairKey(first, second);
      if (!shifts.has(pair)) readShifts(first, second);
      return shifts.get(pair) ?? NO_SHIFT;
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
