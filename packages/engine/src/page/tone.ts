/** How much red, green and blue each add to gray. */
export const LUMA = [0.299, 0.587, 0.114];

/** A color matrix of 4 rows by 5, as Skia takes it: each channel is a mix of the three, plus a lift from 0 to 1. */
export const toneMatrix = (rowOf: (channel: number) => { mix: number[]; lift: number }): number[] => [
  ...[0, 1, 2].map(rowOf).flatMap(({ mix, lift }) => [...mix, 0, lift]),
  ...[0, 0, 0, 1, 0],
];
