export const clamp = (least: number, value: number, most: number): number =>
  Math.max(least, Math.min(most, value));
