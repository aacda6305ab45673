import { expose } from 'comlink';
import { READERS } from './readers';

expose(READERS);
