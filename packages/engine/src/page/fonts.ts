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

  // Shaping pairs, not words, keeps fontkit's slow layout to a few hundred calls for a whole book.
  function readShift(first: Glyph, second: Glyph): PairShift {
    const features = { ...NO_SUBSTITUTION, mark: second.advance === 0, mkmk: false };
    const { positions } = font.layout(first.text + second.text, features);
    if (positions.length !== 2) return NO_SHIFT;
    const [{ xAdvance }, { xOffset, yOffset }] = positions;
    return { kern: xAdvance / em - first.advance, markX: xOffset / em, markY: yOffset / em };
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
      const pair = first.id * 0x10000 + second.id;
      let shift = shifts.get(pair);
      if (!shift) shifts.set(pair, (shift = readShift(first, second)));
      return shift;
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
