// What a browser window adds to the app. A phone has none of it.
import type { Scheduler } from '@puzzle-book/engine/core/job';
import type { LinkingOptions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Routes } from '../routes';
import type { Picked } from './pickFile';

export type Shortcuts = Record<'save' | 'undo' | 'redo', () => void>;

export type OnDrop = (files: Picked[]) => void;

export interface ModalLayerProps {
  label: string;
  onEscape: () => void;
  children: ReactNode;
}

export const linking = undefined as LinkingOptions<Routes> | undefined;

export const scheduler: Scheduler = {
  now: () => performance.now(),
  rest: () => new Promise((resolve) => setTimeout(resolve, 0)),
};

export const useShortcuts: (shortcuts: Shortcuts | null) => void = () => undefined;

export const useDroppedFiles: (onDrop: OnDrop | null) => void = () => undefined;

/** Asks before the tab closes while `atRisk` says that work would be lost. */
export const useCloseGuard: (atRisk: () => boolean) => void = () => undefined;

/** Keeps the keyboard's focus inside a sheet. */
export const ModalLayer = ({ children }: ModalLayerProps): ReactNode => children;
