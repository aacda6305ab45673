import type { Project } from '@puzzle-book/engine/library/project';
import { MISSING_PHOTO } from '@puzzle-book/engine/page/pictures';
import type { BasePayload } from '@puzzle-book/engine/tools/tool';
import { useState } from 'react';
import { previewOf } from '../../session/pages';
import type { Session } from '../../session/session';
import type { Tab } from '../../tools/toolFront';
import { Button, Touch } from '../../ui/Button';
import { Desk, Paper } from '../../ui/Desk';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Pager } from '../../ui/Pager';
import { Zoomed } from '../../ui/Zoomed';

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
  onPageSetup?: () => void;
}

export function Preview({ session, project, summary, promise, Stage, showsLastPage, onPageSetup }: Props) {
  const { pages, refusal } = previewOf(session, project);
  const [wanted, setWanted] = useState(0);
  const [zoomed, setZoomed] = useState(false);
  const index = Math.min(showsLastPage ? Infinity : wanted, pages.length - 1);
  const page = pages[index];
  const place = `Page ${index + 1} of ${pages.length}`;
  const desk = { paddingHorizontal: 12 };

  // The editor's own notice offers to pick the photo again.
  if (refusal === MISSING_PHOTO) return null;
  if (refusal) {
    return (
      <Column grow style={[desk, { justifyContent: 'center' }]}>
        <Notice kind="error" message={refusal}>
          {onPageSetup ? <Button label="Change page setup" onPress={onPageSetup} /> : null}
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
            <Paper page={page} room={room} />
          </Touch>
        )}
      </Desk>
      <Pager index={index} count={pages.length} onTurn={setWanted}>
        {summary ? `${place} · ${summary}` : promise}
      </Pager>
      {zoomed ? (
        <Zoomed page={page} title={project.name} onClose={() => setZoomed(false)}>
          <Pager index={index} count={pages.length} onTurn={setWanted}>
            {place}
          </Pager>
        </Zoomed>
      ) : null}
    </Column>
  );
}
