/** A fault that the user can put right. Its message is shown as it is, so it says how. */
export class UserError extends Error {
  override name = 'UserError';
}

export class Cancelled extends Error {
  override name = 'Cancelled';
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
