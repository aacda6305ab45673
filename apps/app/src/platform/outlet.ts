// How an exported file leaves the app.
import { printAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { mediaTypeOf } from './mediaTypes';
import type { LentUri } from './uris';

/** A share sheet takes one file, and the user picks where it goes. A browser takes them all at once. */
export const OUTLET: 'share' | 'download' = 'share';

/** Returns where the file is saved if this device cannot share it, and otherwise `null`. */
export async function handOver({ uri }: LentUri, name: string): Promise<string | null> {
  if (!(await isAvailableAsync())) return decodeURI(uri).replace('file://', '');
  await shareAsync(uri, { ...mediaTypeOf(name), dialogTitle: name });
  return null;
}

export async function printPdf({ uri }: LentUri): Promise<void> {
  try {
    await printAsync({ uri });
  } catch (error) {
    // iOS reports a closed print dialog as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
