import { mdiCircle, mdiSquare } from '@mdi/js';
import { PALETTES, type PaletteId } from '@puzzle-book/engine/book/cover/design';
import { cellsOfShape, type ShapeId } from '@puzzle-book/engine/core/silhouettes';
import { FAMILIES, type FamilyId } from '@puzzle-book/engine/page/families';
import { THEMES, type ThemeId } from '@puzzle-book/engine/page/themes';
import { useFonts } from 'expo-font';
import { FACE_ASSETS } from '../../platform/faceAssets';
import type { Sample } from '../../ui/Choice';

const ICON_SIDE = 24;
const shapes: Partial<Record<string, string>> = { square: mdiSquare, round: mdiCircle, circle: mdiCircle };

const iconOf = (shape: ShapeId) =>
  (shapes[shape] ??= cellsOfShape(shape, ICON_SIDE)
    .map((isIn, cell) => (isIn ? `M${cell % ICON_SIDE} ${Math.floor(cell / ICON_SIDE)}h1v1h-1z` : ''))
    .join(''));

function faceOf(key: string, value: unknown) {
  if (key === 'font' && value) return FAMILIES[value as FamilyId].regular;
  if (key !== 'theme') return undefined;
  const { family, heading } = THEMES[value as ThemeId];
  return FAMILIES[family][heading.weight];
}

/** For the options whose values are better seen than read. */
export function useSamples(key: string, values: readonly unknown[]): (value: unknown) => Sample {
  const faces = values.flatMap((value) => faceOf(key, value) ?? []);
  const [loaded] = useFonts(Object.fromEntries(faces.map((face) => [face, FACE_ASSETS[face]])));
  return (value) => {
    if (key === 'shape') return { shape: iconOf(value as ShapeId) };
    if (key !== 'palette') return { fontFamily: loaded ? faceOf(key, value) : undefined };
    const { ground, accent } = PALETTES[value as PaletteId];
    return { swatch: { ring: ground, middle: accent } };
  };
}
