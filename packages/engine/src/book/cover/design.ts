// What the user chooses of a cover.
import type { Color, Size } from '../../page/model';

export interface Palette {
  ground: Color;
  /** Near the ground, for patterns on it. */
  shade: Color;
  onGround: Color;
  accent: Color;
  onAccent: Color;
  /** A pale ground, and the text on it. */
  paper: Color;
  ink: Color;
}

function palette(colors: string): Palette {
  const [ground, shade, onGround, accent, onAccent, paper, ink] = colors.split(' ').map((hex) => `#${hex}`);
  return { ground, shade, onGround, accent, onAccent, paper, ink };
}

export const PALETTES = {
  ocean: palette('12406b 1b5385 ffffff ffc53d 12304f f2f7fb 12304f'),
  tomato: palette('c23520 d44a30 ffffff ffd966 4a150c fff6e8 4a150c'),
  forest: palette('1c5240 27664f ffffff f4c95d 17352b f6f3e4 17352b'),
  plum: palette('4b2263 5f317a ffffff ffa9c6 35164a fbf1f6 35164a'),
  sunshine: palette('ffcf33 ffdd66 22263a d92d4b ffffff fffaea 22263a'),
  lagoon: palette('087b86 14909b ffffff ffe08a 07424a eefaf9 07424a'),
  blossom: palette('f9cfd6 fce0e4 5a1a35 b02a5b ffffff fff8f7 5a1a35'),
  midnight: palette('161a26 232939 ffffff 4fe0b5 10231e f1f3f7 161a26'),
};

export type PaletteId = keyof typeof PALETTES;

export const PALETTE_IDS = Object.keys(PALETTES) as PaletteId[];
export const LAYOUT_IDS = ['showcase', 'tiles', 'burst', 'frame', 'band'] as const;

export interface CoverDesign {
  layout: (typeof LAYOUT_IDS)[number];
  palette: PaletteId;
  /** Takes the place of the sample puzzles on the front. */
  picture: { sourceUri: string; sourceSize: Size } | null;
  /** A wording: `null` for none, and '' for a list of what the book holds. */
  backText: string | null;
  /** It is printed only where the spine is wide enough. */
  spineText: boolean;
}
