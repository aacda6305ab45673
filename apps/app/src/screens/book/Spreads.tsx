// Facing pages, in a long scroll of which only the part in view is drawn.
import type { BookPage } from '@puzzle-book/engine/book/press';
import { clamp } from '@puzzle-book/engine/core/clamp';
import { fitted } from '@puzzle-book/engine/page/framing';
import type { Size } from '@puzzle-book/engine/page/model';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';
import { Touch } from '../../ui/Button';
import { Desk, Paper } from '../../ui/Desk';
import { Column, Row } from '../../ui/layout';
import { Pager } from '../../ui/Pager';
import type { ScrollerHandle } from '../../ui/Screen';
import { usePalette } from '../../ui/theme';
import { Zoomed } from '../../ui/Zoomed';
import type { BookPanelProps } from './panel';
import { PieceRow } from './PieceRow';

const GAP = 12;

/** Page 1 is a right-hand page, alone. */
const spreadOf = (page: number) => Math.floor(page / 2);

interface ScrollProps {
  pages: BookPage[];
  room: Size;
  goal: { page: number };
  onTurn: (spread: number) => void;
  onOpen: (page: number) => void;
}

function Scroll({ pages, room, goal, onTurn, onOpen }: ScrollProps) {
  const scroller = useRef<ScrollerHandle>(null);
  const pitch = Math.floor(room.height);
  const count = spreadOf(pages.length) + 1;
  const [inView, setInView] = useState([spreadOf(goal.page)]);
  const { width, height } = fitted(pages[0], { width: room.width / 2 - GAP, height: pitch - 2 * GAP });
  const leaf = { width: Math.floor(width), height };

  const scrollTo = (spread: number) => scroller.current?.scrollTo({ y: spread * pitch, animated: false });
  const reachGoal = useEffectEvent(() => scrollTo(spreadOf(goal.page)));
  const keepPlace = useEffectEvent(() => scrollTo(inView[0]));
  useEffect(() => keepPlace(), [pitch]);
  useEffect(() => reachGoal(), [goal]);

  function follow(offset: number) {
    // A spread counts as in view only once more than its gap shows.
    const spreads = [...new Set([Math.floor((offset + GAP) / pitch), Math.ceil((offset - GAP) / pitch)])];
    if (String(spreads) !== String(inView)) setInView(spreads);
    onTurn(Math.round(offset / pitch));
  }

  return (
    <ScrollView
      ref={scroller}
      aria-label="Pages"
      style={room}
      snapToInterval={pitch}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.y)}
      contentContainerStyle={{ height: count * pitch }}
    >
      {[...new Set(inView.map((spread) => clamp(0, spread, count - 1)))].map((spread) => (
        <Row
          key={spread}
          gap={1}
          style={{
            position: 'absolute',
            top: spread * pitch,
            left: 0,
            right: 0,
            height: pitch,
            justifyContent: 'center',
          }}
        >
          {[2 * spread, 2 * spread + 1].map((number) =>
            pages[number - 1] ? (
              <Touch key={number} label={`Open page ${number}`} onPress={() => onOpen(number)}>
                <Paper page={pages[number - 1]} room={leaf} />
              </Touch>
            ) : null,
          )}
        </Row>
      ))}
    </ScrollView>
  );
}

export function Spreads({
  goal,
  summary,
  ...props
}: BookPanelProps & { goal: { page: number }; summary: string }) {
  const { session, proof, showPage, editPiece } = props;
  const { secondary } = usePalette();
  const [turnedTo, setTurnedTo] = useState(spreadOf(goal.page));
  const [opened, setOpened] = useState(0);
  if (!proof)
    return <ActivityIndicator aria-label="Laying out the pages" color={secondary} style={{ flex: 1 }} />;
  const { pages } = proof;
  const last = spreadOf(pages.length);
  const spread = Math.min(turnedTo, last);
  const shown = [2 * spread, 2 * spread + 1].filter((number) => pages[number - 1]);
  const page = pages[opened - 1] as BookPage | undefined;

  return (
    <>
      <Desk>
        {(room) =>
          pages.length > 0 ? (
            <Scroll
              {...{ pages, goal }}
              room={{ width: room.width, height: room.height }}
              onTurn={setTurnedTo}
              onOpen={setOpened}
            />
          ) : null
        }
      </Desk>
      <Pager index={spread} count={last + 1} onTurn={(to) => showPage(2 * to)}>
        {pages.length > 0
          ? `${shown.length > 1 ? 'Pages' : 'Page'} ${shown.join('–')} of ${pages.length} · ${summary}`
          : 'No pages yet'}
      </Pager>
      {page ? (
        <Zoomed page={page} title={session.project().name} onClose={() => setOpened(0)}>
          <Column
            gap={0}
            style={{ paddingHorizontal: 16, width: '100%', maxWidth: 640, alignSelf: 'center' }}
          >
            {(page.role === 'puzzle' ? page.pieces : []).map(({ section, at }) => (
              <PieceRow
                key={at}
                {...props}
                place={{ section, at }}
                editPiece={(place) => {
                  setOpened(0);
                  editPiece(place);
                }}
              />
            ))}
          </Column>
          <Pager
            index={opened - 1}
            count={pages.length}
            onTurn={(index) => {
              setOpened(index + 1);
              showPage(index + 1);
            }}
          >{`Page ${opened} of ${pages.length}`}</Pager>
        </Zoomed>
      ) : null}
    </>
  );
}
