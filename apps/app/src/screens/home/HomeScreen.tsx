import { mdiClose, mdiCogOutline, mdiMagnify, mdiPlus } from '@mdi/js';
import { bookKind } from '@puzzle-book/engine/book/book';
import { chunks } from '@puzzle-book/engine/core/chunks';
import { clamp } from '@puzzle-book/engine/core/clamp';
import type { ProjectRow } from '@puzzle-book/engine/library/projects';
import { withoutAccents } from '@puzzle-book/engine/words/spelling';
import { useState } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import type { Routes, ScreenProps } from '../../routes';
import { FRONTS } from '../../tools/registry';
import { Button, CENTERED_ROW, IconButton, Touch } from '../../ui/Button';
import { Chip, ChipStrip } from '../../ui/Choice';
import { Input } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Column, EvenRow, ReadingColumn, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { PAGE_SHADOW, usePalette } from '../../ui/theme';
import { AdSlot } from '../AdSlot';
import { ToolTiles } from '../picker/ToolTiles';
import { Attention } from './Attention';
import { ProjectCard } from './ProjectCard';
import { ProjectMenu } from './ProjectMenu';
import { useShelves } from './useShelves';

const FILTERS = [
  { id: '', name: 'All' },
  { id: bookKind.id, name: 'Books' },
  ...FRONTS.map(({ tool }) => tool),
];

const COLUMN_WIDTH = 390;
const MOST_COLUMNS = 3;

const searchable = (text: string) => withoutAccents(text).toLowerCase().trim();

function Welcome() {
  return (
    <Column gap={20} style={{ paddingTop: 24 }}>
      <Column gap={4}>
        <Text size="title">No projects yet</Text>
        <Text tone="secondary">Pick a tool to make your first page. Your work stays on this device.</Text>
      </Column>
      <ToolTiles opening="push" />
    </Column>
  );
}

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { accent, onAccent } = usePalette();
  const { shelves, fault, refresh } = useShelves();
  const [query, setQuery] = useState<string | null>(null);
  const [filter, setFilter] = useState('');
  const [menuRow, setMenuRow] = useState<ProjectRow>();
  const open = (route: Routes['Editor']) => navigation.navigate('Editor', route);
  const rows = shelves?.rows ?? [];
  const columns = clamp(1, Math.floor(useWindowDimensions().width / COLUMN_WIDTH), MOST_COLUMNS);
  const sought = searchable(query ?? '');
  const shown = rows.filter(
    (row) => (!filter || row.tool === filter) && (!sought || searchable(row.name).includes(sought)),
  );

  const header = (
    <Column>
      {query !== null ? (
        <Input
          label="Search projects"
          placeholder="Search by name"
          autoFocus
          value={query}
          onChangeText={setQuery}
        />
      ) : null}
      {rows.length > 0 ? (
        <ChipStrip aria-label="Show">
          {FILTERS.map(({ id, name }) => (
            <Chip key={id} role="radio" label={name} chosen={id === filter} onPress={() => setFilter(id)} />
          ))}
        </ChipStrip>
      ) : null}
      {fault ? (
        <Notice kind="error" message={`Your projects could not be read. ${fault}`}>
          <Button label="Retry" onPress={refresh} />
        </Notice>
      ) : null}
      {shelves ? <Attention shelves={shelves} columns={columns} onOpen={open} onChange={refresh} /> : null}
    </Column>
  );

  return (
    <Screen>
      <ReadingColumn maxWidth={MOST_COLUMNS * COLUMN_WIDTH}>
        <Row style={{ minHeight: 64, paddingLeft: 16, paddingRight: 4, paddingTop: 12 }}>
          <Text role="heading" size="display" style={{ flex: 1 }}>
            Projects
          </Text>
          {query !== null ? (
            <IconButton icon={mdiClose} label="Close search" onPress={() => setQuery(null)} />
          ) : rows.length > 0 ? (
            <IconButton icon={mdiMagnify} label="Search" onPress={() => setQuery('')} />
          ) : null}
          <IconButton icon={mdiCogOutline} label="Settings" onPress={() => navigation.navigate('Settings')} />
        </Row>
        <FlatList
          data={chunks(shown, columns)}
          keyExtractor={([first]) => first.id}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 96, gap: 8 }}
          ListHeaderComponent={header}
          ListEmptyComponent={
            rows.length > 0 ? (
              <Text tone="secondary">No projects match. Try another name or filter.</Text>
            ) : shelves ? (
              <Welcome />
            ) : undefined
          }
          renderItem={({ item }) => (
            <EvenRow columns={columns}>
              {item.map((row) => (
                <ProjectCard
                  key={row.id}
                  row={row}
                  large={columns === MOST_COLUMNS}
                  onOpen={() => open({ id: row.id })}
                  onMenu={() => setMenuRow(row)}
                />
              ))}
            </EvenRow>
          )}
        />
        <Touch
          label="New project"
          onPress={() => navigation.navigate('ToolPicker')}
          style={[
            CENTERED_ROW,
            {
              position: 'absolute',
              right: 20,
              bottom: 20,
              width: 60,
              height: 60,
              borderRadius: 18,
              backgroundColor: accent,
              boxShadow: PAGE_SHADOW,
            },
          ]}
        >
          <Icon path={mdiPlus} color={onAccent} size={28} />
        </Touch>
      </ReadingColumn>
      <AdSlot />
      {menuRow ? (
        <ProjectMenu
          row={menuRow}
          onClose={() => {
            setMenuRow(undefined);
            refresh();
          }}
        />
      ) : null}
    </Screen>
  );
}
