import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import type { Project } from '@puzzle-book/engine/library/project';
import type { Page } from '@puzzle-book/engine/page/model';
import { MISSING_PHOTO } from '@puzzle-book/engine/page/pictures';
import type { BasePayload } from '@puzzle-book/engine/tools/tool';
import { useState } from 'react';
import { Modal, ScrollView, useWindowDimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { previewOf } from '../../session/pages';
import type { Session } from '../../session/session';
import type { Tab } from '../../tools/toolFront';
import { Button, IconButton, Touch } from '../../ui/Button';
import { Desk, Paper } from '../../ui/Desk';
import { ANY_ORIENTATION } from '../../ui/Dialog';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Header, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TOUCH, usePalette } from '../../ui/theme';

const ZOOMED_WIDTH = { least: 640, most: 1100 };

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
              <Paper page={page} painter={session.shop.painter} room={{ width, height: Infinity }} />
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
  /** Shown until then. */
  promise: string;
  Stage?: Tab<BasePayload>['Stage'];
  /** Follows a batch as it grows. */
  showsLastPage: boolean;
  onPageSetup: () => void;
}

export function Preview({ session, project, summary, promise, Stage, showsLastPage, onPageSetup }: Props) {
  const { pages, refusal } = previewOf(session, project);
  const [wanted, setWanted] = useState(0);
  const [zoomed, setZoomed] = useState(false);
  const index = Math.min(showsLastPage ? Infinity : wanted, pages.length - 1);
  const page = pages[index];
  const place = `Page ${index + 1} of ${pages.length}`;
  const desk = { backgroundColor: usePalette().desk, paddingHorizontal: 12 };

  // The editor's own notice offers to pick the photo again.
  if (refusal === MISSING_PHOTO) return <Column grow style={desk} />;
  if (refusal) {
    return (
      <Column grow style={[desk, { justifyContent: 'center' }]}>
        <Notice kind="error" message={refusal}>
          <Button label="Change page setup" onPress={onPageSetup} />
        </Notice>
      </Column>
    );
  }
  if (Stage && !session.lacksPhoto()) {
    return (
      <Column grow gap={0} style={[desk, { paddingVertical: 12 }]}>
        <Stage session={session} payload={project.payload} page={page} />
      </Column>
    );
  }
  return (
    <Column grow gap={0} style={[desk, { paddingTop: 12 }]}>
      <Desk>
        {(room) => (
          <Touch label={`Zoom in on ${place.toLowerCase()}`} onPress={() => setZoomed(true)}>
            <Paper page={page} painter={session.shop.painter} room={room} />
          </Touch>
        )}
      </Desk>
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
          {summary ? `${place} · ${summary}` : promise}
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
