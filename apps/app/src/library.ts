import { createLibrary } from '@puzzle-book/engine/library/library';
import { host } from './platform/host';

export const library = createLibrary(host);
