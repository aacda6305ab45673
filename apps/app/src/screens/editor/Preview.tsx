import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import type { Project } from '@puzzle-book/engine/library/project';
import type { Page, Size } from '@puzzle-book/engine/page/model';
import { useState } from 'react';
import { Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PageCanvas } from '../../platform/PageCanvas';
import { previewOf } from '../../session/pages';
import type { Session } from '../../session/session';
import { Button, IconButton, Touch } from '../../ui/Button';
import { ANY_ORIENTATION } from '../../ui/Dialog';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Header, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { PAGE_SHADOW, TOUCH, usePalette } from '../../ui/theme';

const ZOOMED_WIDTH = { least: 640, most: 1100 };

function Paper({ session, page, width }: { session: Session; page: Page; width: number }) {
  const size = { width: Math.floor(width), height: Math.floor((width * page.height) / page.width) };
  return (
    <View style={[size, { backgroundColor: '#FFFFFF', boxShadow: PAGE_SHADOW }]}>
      <PageCanvas page={page} painter={session.shop.painter} {...size} />
    </View>
  );
}

function Zoomed({
  session,
  page,
  title,
  onClose,
}: {
  session: Session;
  page: Page;
  title: string;
  onClose: () => void;
}) {
  const width = Math.max(ZOOMED_WIDTH.least, Math.min(ZOOMED_WIDTH.most, useWindowDimensions().width - 32));
  return (
    <Modal aria-label={title} supportedOrientations={ANY_ORIENTATION} onRequestClose={onClose}>
      <SafeAreaProvider>
        <Screen>
          <Header title={title} onBack={onClose} />
          <ScrollView tabIndex={0} style={{ backgroundColor: usePalette().desk }}>
            <ScrollView
              horizontal
              contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: 16 }}
            >
              <Paper session={session} page={page} width={width} />
            </ScrollView>
          </ScrollView>
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}

interface Props {
  session: Session;
  project: Project;
  /** Absent until the puzzle is generated. */
  summary?: string;
  /** Follows a batch as it grows. */
  showsLastPage: boolean;
  onPageSetup: () => void;
}

export function Preview({ session, project, summary, showsLastPage, onPageSetup }: Props) {
  const { pages, refusal } = previewOf(session, project);
  const [wanted, setWanted] = useState(0);
  const [room, setRoom] = useState<Size>();
  const [zoomed, setZoomed] = useState(false);
  const index = Math.min(showsLastPage ? Infinity : wanted, pages.length - 1);
  const page = pages[index];
  const place = `Page ${index + 1} of ${pages.length}`;
  const desk = { backgroundColor: usePalette().desk, paddingHorizontal: 12 };

  if (refusal) {
    return (
      <Column grow style={[desk, { justifyContent: 'center' }]}>
        <Notice kind="error" message={refusal}>
          <Button label="Change page setup" onPress={onPageSetup} />
        </Notice>
      </Column>
    );
  }
  return (
    <Column grow gap={0} style={[desk, { paddingTop: 12 }]}>
      <View
        testID="desk"
        style={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      >
        {room && room.height > TOUCH && room.width > TOUCH ? (
          <Touch
            label={`Zoom in on ${place.toLowerCase()}`}
            onPress={() => setZoomed(true)}
            style={{ position: 'absolute' }}
          >
            <Paper
              session={session}
              page={page}
              width={Math.min(room.width, (room.height * page.width) / page.height)}
            />
          </Touch>
        ) : null}
      </View>
      <Row gap={0} style={{ justifyContent: 'center', minHeight: TOUCH }}>
        {pages.length > 1 ? (
          <IconButton
            icon={mdiChevronLeft}
            label="Previous page"
            disabled={index === 0}
            onPress={() => setWanted(index - 1)}
          />
        ) : null}
        <Text role="status" size="small" tone="secondary" style={{ textAlign: 'center' }}>
          {summary ? `${place} · ${summary}` : 'Generate fills in the puzzle'}
        </Text>
        {pages.length > 1 ? (
          <IconButton
            icon={mdiChevronRight}
            label="Next page"
            disabled={index === pages.length - 1}
            onPress={() => setWanted(index + 1)}
          />
        ) : null}
      </Row>
      {zoomed ? (
        <Zoomed session={session} page={page} title={place} onClose={() => setZoomed(false)} />
      ) : null}
    </Column>
  );
}
