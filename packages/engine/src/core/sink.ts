/** Takes a file's bytes piece by piece, so that a long file is never whole in memory. */
export type Sink = (bytes: Uint8Array) => Promise<void> | void;

export function concatenated(pieces: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const whole = new Uint8Array(pieces.reduce((sum, piece) => sum + piece.length, 0));
  let at = 0;
  for (const piece of pieces) {
    whole.set(piece, at);
    at += piece.length;
  }
  return whole;
}
