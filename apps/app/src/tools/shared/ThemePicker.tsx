import { mdiCheckboxBlankOutline, mdiCheckboxMarked } from '@mdi/js';
import { counted } from '@puzzle-book/engine/core/counted';
import { capitalized } from '@puzzle-book/engine/tools/options';
import {
  AUDIENCES,
  categoriesOf,
  dealt,
  loadPacks,
  searchPacks,
  type Pack,
} from '@puzzle-book/engine/words/packs/pack';
import { useState } from 'react';
import { Button, CENTERED_ROW, Touch } from '../../ui/Button';
import { Hint } from '../../ui/Card';
import { Chip, ChipStrip } from '../../ui/Choice';
import { Dialog, DialogButtons } from '../../ui/Dialog';
import { Input } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Column, Fault } from '../../ui/layout';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { useLoaded } from '../../ui/useLoaded';
import { useShowMore } from '../../ui/useShowMore';

const SHOWN_AT_ONCE = 30;

interface Props {
  /** For a book: the packs that it has already, and a seed for choosing by number. */
  several?: { used: Set<string | null>; seed: number };
  onPick: (packs: Pack[]) => void;
  onClose: () => void;
}

export function ThemePicker({ several, onPick, onClose }: Props) {
  const { value: packs = [], fault } = useLoaded(loadPacks);
  const { ink } = usePalette();
  const [query, setQuery] = useState('');
  const [chosenFilter, setFilter] = useState<string>();
  // So that themes chosen by number for a children's book are for children.
  const audiences = new Set(packs.filter(({ id }) => several?.used.has(id)).map(({ audience }) => audience));
  const filter =
    chosenFilter ?? (audiences.size === 1 && audiences.has('children') && !query ? 'children' : 'all');
  const [chosen, setChosen] = useState<Pack[]>([]);
  const found = searchPacks(packs, query).filter((pack) =>
    ['all', pack.category, pack.audience].includes(filter),
  );
  const [limit, showMore] = useShowMore(found.length, SHOWN_AT_ONCE);
  const finish = (picked: Pack[]) => {
    onClose();
    onPick(picked);
  };

  const spare = dealt(found, several?.seed ?? 0).filter((pack) => !chosen.includes(pack));
  const unusedFirst = [false, true].flatMap((isUsed) =>
    spare.filter(({ id }) => several?.used.has(id) === isUsed),
  );
  const footer = (
    <DialogButtons>
      <Button label="Cancel" onPress={onClose} />
      {several ? (
        <Button
          kind="main"
          label={`Add ${counted(chosen.length, 'theme')}`}
          disabled={chosen.length === 0}
          onPress={() => finish(chosen)}
        />
      ) : null}
    </DialogButtons>
  );

  return (
    <Dialog title={several ? 'Pick themes' : 'Pick a theme'} tall footer={footer} onClose={onClose}>
      <Column gap={4}>
        <Input
          label="Search themes"
          placeholder="Search by name or word"
          value={query}
          onChangeText={setQuery}
        />
        <ChipStrip aria-label="Category">
          {['all', ...AUDIENCES, ...categoriesOf(packs)].map((each) => (
            <Chip
              key={each}
              role="radio"
              label={capitalized(each)}
              chosen={each === filter}
              onPress={() => setFilter(each)}
            />
          ))}
        </ChipStrip>
        <Hint>{counted(found.length, 'theme')} in English. The words and clues are model-written.</Hint>
        <Fault>{fault}</Fault>
      </Column>
      {several ? (
        <Stepper
          label="How many"
          hint="Type a number to have them chosen for you, or tick your own"
          steps={['Fewer themes', 'More themes']}
          least={0}
          most={chosen.length + spare.length}
          value={chosen.length}
          onChange={(count) => setChosen([...chosen, ...unusedFirst].slice(0, count))}
        />
      ) : null}
      <Column gap={0}>
        {found.slice(0, limit).map((pack) => {
          const isChosen = chosen.includes(pack);
          const notes = [`For ${pack.audience}`, several?.used.has(pack.id) && 'already in the book']
            .filter(Boolean)
            .join(', ');
          return (
            <Touch
              key={pack.id}
              label={pack.name}
              {...(several && { role: 'checkbox', 'aria-checked': isChosen })}
              onPress={() =>
                several
                  ? setChosen(isChosen ? chosen.filter((each) => each !== pack) : [...chosen, pack])
                  : finish([pack])
              }
              style={[CENTERED_ROW, { gap: 12, paddingVertical: 8 }]}
            >
              {several ? (
                <Icon path={isChosen ? mdiCheckboxMarked : mdiCheckboxBlankOutline} color={ink} />
              ) : null}
              <Column grow gap={0}>
                <Text strong>{pack.name}</Text>
                <Text size="small" tone="secondary" numberOfLines={1}>
                  {notes} ·{' '}
                  {pack.entries
                    .slice(0, 8)
                    .map(({ word }) => word)
                    .join(', ')}
                </Text>
              </Column>
            </Touch>
          );
        })}
      </Column>
      {showMore}
    </Dialog>
  );
}
