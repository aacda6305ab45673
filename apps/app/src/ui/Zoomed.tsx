import { mdiMagnifyMinusOutline, mdiMagnifyPlusOutline } from '@mdi/js';
import { clamp } from '@puzzle-book/engine/core/clamp';
import type { Page } from '@puzzle-book/engine/page/model';
import { useState, type ReactNode } from 'react';
import { Modal, ScrollView, useWindowDimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Desk, Paper } from './Desk';
import { ANY_ORIENTATION } from './Dialog';
import { Column } from './layout';
import { Header, Screen } from './Screen';
import { useIsWide, usePalette } from './theme';

const CLOSE_WIDTH = { least: 720, most: 1100 };

interface Props {
  page: Page;
  title: string;
  onClose: () => void;
  /** Stands under the page. */
  children?: ReactNode;
}

export function Zoomed({ page, title, onClose, children }: Props) {
  const width = clamp(CLOSE_WIDTH.least, useWindowDimensions().width - 32, CLOSE_WIDTH.most);
  // Whole, only an upright page on an upright phone is any larger than its preview.
  const [isClose, setIsClose] = useState(useIsWide() || page.width > page.height);
  return (
    <Modal aria-label={title} supportedOrientations={ANY_ORIENTATION} onRequestClose={onClose}>
      <SafeAreaProvider>
        <Screen>
          <Header title={title} onBack={onClose}>
            <IconButton
              icon={isClose ? mdiMagnifyMinusOutline : mdiMagnifyPlusOutline}
              label={isClose ? 'Zoom out' : 'Zoom in'}
              onPress={() => setIsClose(!isClose)}
            />
          </Header>
          <Column grow style={{ backgroundColor: usePalette().desk, padding: isClose ? 0 : 8 }}>
            {isClose ? (
              <ScrollView tabIndex={0}>
                <ScrollView
                  horizontal
                  tabIndex={0}
                  contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: 16 }}
                >
                  <Paper page={page} room={{ width, height: Infinity }} />
                </ScrollView>
              </ScrollView>
            ) : (
              <Desk>{(room) => <Paper page={page} room={room} />}</Desk>
            )}
          </Column>
          {children}
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}
