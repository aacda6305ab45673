/** One bit a pixel, 1 for black, from the highest bit of each byte. Each row starts a new byte, as in a PDF. */
export interface Bitmap {
  width: number;
  height: number;
  bits: Uint8Array;
}

export const rowBytes = (width: number): number => (width + 7) >> 3;

export const emptyBitmap = (width: number, height: number): Bitmap => ({
  width,
  height,
  bits: new Uint8Array(rowBytes(width) * height),
});
