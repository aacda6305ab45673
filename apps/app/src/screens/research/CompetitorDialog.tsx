import type { Competitor } from '@puzzle-book/engine/research/note';
import { asTyped, competitorFrom, type Typed } from '@puzzle-book/engine/research/typed';
import { useState } from 'react';
import type { InputModeOptions } from 'react-native';
import { Button } from '../../ui/Button';
import { Dialog, DialogButtons } from '../../ui/Dialog';
import { Field } from '../../ui/Field';
import { Column, Fault, Row } from '../../ui/layout';
import { useTask } from '../../ui/useTask';

const EMPTY: Typed = { title: '', price: '', reviews: '', rating: '', pages: '' };

interface Props {
  /** None for a new one. */
  competitor?: Competitor;
  /** `null` deletes it. */
  onChange: (competitor: Competitor | null) => Promise<void>;
  onClose: () => void;
}

export function CompetitorDialog({ competitor, onChange, onClose }: Props) {
  const [start] = useState(competitor ? asTyped(competitor) : EMPTY);
  const [typed, setTyped] = useState(start);
  const [faults, setFaults] = useState<Partial<Typed>>({});
  const task = useTask();
  const keep = (changed: Competitor | null) => task.start(() => onChange(changed).then(onClose));

  function submit() {
    const read = competitorFrom(typed);
    setFaults(read.faults);
    if (read.competitor) keep(read.competitor);
  }

  const field = (name: keyof Typed, label: string, inputMode: InputModeOptions) => (
    <Column grow={name !== 'title'}>
      <Field
        {...{ label, inputMode }}
        autoFocus={name === 'title' && !competitor}
        value={typed[name]}
        fault={faults[name]}
        onChangeText={(text) => setTyped({ ...typed, [name]: text })}
        onSubmitEditing={submit}
      />
    </Column>
  );
  const footer = (
    <DialogButtons>
      {competitor ? <Button label="Delete" onPress={() => keep(null)} /> : null}
      <Button label="Cancel" onPress={onClose} />
      <Button kind="main" label="Save" onPress={submit} />
    </DialogButtons>
  );
  return (
    <Dialog
      title={competitor ? 'Edit competitor' : 'Add competitor'}
      footer={footer}
      onClose={onClose}
      holdsText={typed !== start}
    >
      {field('title', 'Title', 'text')}
      <Row gap={12} style={{ alignItems: 'flex-start' }}>
        {field('price', 'Price', 'decimal')}
        {field('reviews', 'Reviews', 'numeric')}
      </Row>
      <Row gap={12} style={{ alignItems: 'flex-start' }}>
        {field('rating', 'Rating, if any', 'decimal')}
        {field('pages', 'Pages, if known', 'numeric')}
      </Row>
      <Fault>{task.fault}</Fault>
    </Dialog>
  );
}
