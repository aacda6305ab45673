import { COORDINATES_OF_VERB, type Path } from '../page/model';

export const svgNumber = (value: number): number => Math.round(value * 1000) / 1000;

export function svgPath({ verbs, points }: Path): string {
  let text = '';
  let at = 0;
  for (const verb of verbs) {
    text +=
      verb +
      points
        .slice(at, (at += COORDINATES_OF_VERB[verb]))
        .map(svgNumber)
        .join(' ');
  }
  return text;
}
