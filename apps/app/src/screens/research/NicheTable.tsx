import { mdiMenuDown, mdiMenuUp } from '@mdi/js';
import type { NoteRow } from '@puzzle-book/engine/library/notes';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { CENTERED_ROW, Touch } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row, useCardStyle } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { shownCount, shownMoney, shownPrice } from './figures';

interface TableColumn {
  name: string;
  valueOf: (row: NoteRow) => string | number | undefined;
  shown?: (value: number | undefined, row: NoteRow) => string;
}

const COLUMNS: TableColumn[] = [
  { name: 'Niche', valueOf: ({ keyword }) => keyword.toLowerCase() },
  { name: 'Score', valueOf: ({ metrics }) => metrics?.score, shown: shownCount },
  { name: 'Price', valueOf: ({ metrics }) => metrics?.avgPrice, shown: shownPrice },
  { name: 'Reviews', valueOf: ({ metrics }) => metrics?.avgReviews, shown: shownCount },
  {
    name: 'Royalty',
    valueOf: ({ metrics }) => metrics?.estimate?.royalty,
    shown: (value, { market }) => shownMoney(value, market),
  },
  { name: 'Books', valueOf: ({ count }) => count, shown: shownCount },
];

const cellOf = (at: number) =>
  at === 0
    ? ({ flex: 1, minWidth: 120, justifyContent: 'flex-start' } as const)
    : ({ width: at === 3 || at === 4 ? 78 : 64, justifyContent: 'flex-end' } as const);

export function NicheTable({ rows }: { rows: NoteRow[] }) {
  const { ink, hairline } = usePalette();
  const [{ by, sign }, setOrder] = useState({ by: COLUMNS[1], sign: 1 });
  // A niche without the figure comes last, whichever way the column runs.
  const sorted = [...rows].sort((one, other) => {
    const [a, b] = [by.valueOf(one), by.valueOf(other)];
    return a === undefined || b === undefined
      ? Number(a === undefined) - Number(b === undefined)
      : sign * (Number(a > b) - Number(a < b));
  });

  return (
    <ScrollView
      horizontal
      style={useCardStyle()}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 12 }}
    >
      <View role="table" aria-label="Niches" style={{ flex: 1 }}>
        <Row role="row" gap={0}>
          {COLUMNS.map((column, at) => (
            <View key={column.name} role="columnheader" style={cellOf(at)}>
              <Touch
                label={`Sort by ${column.name}`}
                onPress={() => setOrder({ by: column, sign: column === by ? -sign : 1 })}
                style={[CENTERED_ROW, { gap: 0, justifyContent: cellOf(at).justifyContent }]}
              >
                {column === by ? (
                  <Icon path={sign > 0 ? mdiMenuUp : mdiMenuDown} color={ink} size={18} />
                ) : null}
                <Text size="small" strong>
                  {column.name}
                </Text>
              </Touch>
            </View>
          ))}
        </Row>
        {sorted.map((row) => (
          <Row
            key={row.id}
            role="row"
            gap={0}
            style={{ borderTopWidth: 1, borderColor: hairline, paddingVertical: 10 }}
          >
            {COLUMNS.map(({ name, valueOf, shown }, at) => (
              <Row key={name} role="cell" style={cellOf(at)}>
                <Text size="small" style={{ maxWidth: at === 0 ? 150 : undefined }}>
                  {shown ? shown(valueOf(row) as number | undefined, row) : row.keyword}
                </Text>
              </Row>
            ))}
          </Row>
        ))}
      </View>
    </ScrollView>
  );
}
