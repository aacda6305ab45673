/** The bundled font families. A face is named after its file, less the `.ttf`. */
export const FAMILIES = {
  'libre-baskerville': {
    name: 'Libre Baskerville',
    regular: 'LibreBaskerville_400Regular',
    bold: 'LibreBaskerville_700Bold',
  },
  lexend: { name: 'Lexend', regular: 'Lexend_400Regular', bold: 'Lexend_600SemiBold' },
  fredoka: { name: 'Fredoka', regular: 'Fredoka_400Regular', bold: 'Fredoka_600SemiBold' },
  'atkinson-hyperlegible-next': {
    name: 'Atkinson Hyperlegible',
    regular: 'AtkinsonHyperlegibleNext_400Regular',
    bold: 'AtkinsonHyperlegibleNext_700Bold',
  },
  'patrick-hand': { name: 'Patrick Hand', regular: 'PatrickHand_400Regular', bold: 'PatrickHand_400Regular' },
  'noto-sans': { name: 'Noto Sans', regular: 'NotoSans_400Regular', bold: 'NotoSans_700Bold' },
} as const;

export type FamilyId = keyof typeof FAMILIES;
export type Weight = 'regular' | 'bold';
export type FaceName = (typeof FAMILIES)[FamilyId][Weight];

export const FAMILY_IDS = Object.keys(FAMILIES) as FamilyId[];

/** Draws every letter that the others lack. */
export const FALLBACK_FAMILY: FamilyId = 'noto-sans';

/** The module that holds a face, for a host to resolve. */
export function faceModule(family: FamilyId, weight: Weight): string {
  const name = FAMILIES[family][weight];
  return `@expo-google-fonts/${family}/${name.split('_')[1]}/${name}.ttf`;
}
