import type { Scheduler } from '@puzzle-book/engine/core/job';
import type { LinkingOptions } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Modal } from 'react-native';
import type { Routes } from '../routes';
import { picked } from './pickFile';
import type { ModalLayerProps, OnDrop, Shortcuts } from './window';

const PLAIN_SCREENS = ['ToolPicker', 'NewBook', 'Research', 'Settings'];

/** The screen is in the query, not the path, so that a reload works on any static host. */
export const linking: LinkingOptions<Routes> | undefined = {
  prefixes: [],
  getPathFromState({ routes }) {
    const query = new URLSearchParams();
    const editor = routes.filter((route) => route.name === 'Editor').at(-1)?.params as
      Routes['Editor'] | undefined;
    const { name: top, params } = routes[routes.length - 1];
    if (editor) query.set('project', editor.id);
    if (editor?.tool && !editor.piece) query.set('tool', editor.tool);
    if (top === 'Note') query.set('note', (params as Routes['Note']).id);
    else if (top !== 'Home' && top !== 'Editor') query.set('screen', top);
    return location.pathname + (query.size > 0 ? `?${query}` : '');
  },
  getStateFromPath(path) {
    const query = new URLSearchParams(path.split('?')[1]);
    const id = query.get('project');
    const screen = query.get('screen') ?? '';
    const note = query.get('note');
    const above = [
      ...(id ? [{ name: 'Editor', params: { id, tool: query.get('tool') ?? undefined } }] : []),
      ...(note ? [{ name: 'Research' }, { name: 'Note', params: { id: note } }] : []),
      ...(PLAIN_SCREENS.includes(screen) ? [{ name: screen }] : []),
    ];
    return { routes: [{ name: 'Home' }, ...above] };
  },
};

export const scheduler: Scheduler = {
  now: () => performance.now(),
  // Not a timer, which a hidden tab slows to one a second.
  rest: () =>
    new Promise((resolve) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = () => resolve(port1.close());
      port2.postMessage(null);
    }),
};

function useWindowEvent<Name extends keyof WindowEventMap>(
  name: Name,
  handle: (event: WindowEventMap[Name]) => void,
) {
  const listener = useEffectEvent(handle);
  useEffect(() => {
    const listen = (event: WindowEventMap[Name]) => listener(event);
    // Capturing, because text fields stop their key events.
    window.addEventListener(name, listen, true);
    return () => window.removeEventListener(name, listen, true);
  }, [name]);
}

export function useShortcuts(shortcuts: Shortcuts | null): void {
  useWindowEvent('keydown', (event) => {
    if (!shortcuts || !(event.ctrlKey || event.metaKey) || event.altKey) return;
    const action = ({ s: 'save', y: 'redo', z: event.shiftKey ? 'redo' : 'undo' } as const)[
      event.key.toLowerCase()
    ];
    // Text being typed has an undo of its own.
    const typing = event.target instanceof HTMLTextAreaElement && event.target.value !== '';
    if (!action || (typing && action !== 'save')) return;
    event.preventDefault();
    shortcuts[action]();
  });
}

export function useDroppedFiles(onDrop: OnDrop | null): void {
  useWindowEvent('dragover', (event) => event.preventDefault());
  useWindowEvent('drop', (event) => {
    const files = Array.from(event.dataTransfer?.files ?? []);
    if (files.length === 0) return;
    event.preventDefault();
    onDrop?.(
      files.map((file) => picked(file.name, file.size, async () => new Uint8Array(await file.arrayBuffer()))),
    );
  });
}

export function useCloseGuard(atRisk: () => boolean): void {
  useWindowEvent('beforeunload', (event) => {
    if (atRisk()) event.preventDefault();
  });
}

export const ModalLayer = ({ label, onEscape, children }: ModalLayerProps): ReactNode => (
  <Modal transparent aria-label={label} onRequestClose={onEscape}>
    {children}
  </Modal>
);
