import type { Page } from '@puzzle-book/engine/page/model';
import type { ReactNode } from 'react';
import { Modal, ScrollView, useWindowDimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Paper } from './Desk';
import { ANY_ORIENTATION } from './Dialog';
import { Header, Screen } from './Screen';
import { usePalette } from './theme';

const ZOOMED_WIDTH = { least: 640, most: 1100 };

interface Props {
  page: Page;
  title: string;
  onClose: () => void;
  /** Stands above the page. */
  children?: ReactNode;
}

export function Zoomed({ page, title, onClose, children }: Props) {
  const width = Math.max(ZOOMED_WIDTH.least, Math.min(ZOOMED_WIDTH.most, useWindowDimensions().width - 32));
  return (
    <Modal aria-label={title} supportedOrientations={ANY_ORIENTATION} onRequestClose={onClose}>
      <SafeAreaProvider>
        <Screen>
          <Header title={title} onBack={onClose} />
          {children}
          <ScrollView tabIndex={0} style={{ backgroundColor: usePalette().desk }}>
            <ScrollView
              horizontal
              tabIndex={0}
              contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: 16 }}
            >
              <Paper page={page} room={{ width, height: Infinity }} />
            </ScrollView>
          </ScrollView>
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}
