import type { LentUri } from './uris';

export const OUTLET: 'share' | 'download' = 'download';

/** The browser gives no sign that it has finished with a download's address. */
const DOWNLOAD_GRACE_MS = 60_000;

export async function handOver({ uri, release }: LentUri, name: string): Promise<string | null> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  setTimeout(release, DOWNLOAD_GRACE_MS);
  return null;
}

let removeLastFrame = () => {};

export async function printPdf({ uri, release }: LentUri): Promise<void> {
  removeLastFrame();
  const frame = Object.assign(document.createElement('iframe'), {
    src: uri,
    title: 'Page to print',
    tabIndex: -1,
  });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
  removeLastFrame = () => {
    frame.remove();
    release();
  };
}
