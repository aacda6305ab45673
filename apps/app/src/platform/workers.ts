// For a browser only.
import { UserError } from '@puzzle-book/engine/core/errors';

export const PART_NOT_LOADED = 'Part of the app could not be loaded. Reload the page.';

/** An error loses its class on the way from a worker. */
export function rethrow(error: Error): never {
  throw error.name === 'UserError' ? new UserError(error.message) : error;
}

/** A worker whose script does not load would never answer. */
export const answerOf = <Result>(worker: Worker, asking: Promise<Result>): Promise<Result> =>
  new Promise((resolve, reject) => {
    worker.onerror = () => reject(new Error(PART_NOT_LOADED));
    asking.catch(rethrow).then(resolve, reject);
  });
