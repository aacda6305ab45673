import { mdiMinus, mdiPlus } from '@mdi/js';
import {
  MARGIN_MM,
  ORIENTATIONS,
  PAGE_SIZE_IDS,
  PAGE_SIZES,
  pageSetupSchema,
  SOLUTION_PLACEMENTS,
} from '@puzzle-book/engine/page/setup';
import { shapeFault } from '@puzzle-book/engine/tools/validation';
import { useState } from 'react';
import { useStore } from 'zustand';
import { previewOf } from '../../session/pages';
import { Button, IconButton } from '../../ui/Button';
import { Choice, Toggle } from '../../ui/Choice';
import { Input } from '../../ui/Field';
import { Labeled, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Screen';
import { sheetScreen, type SheetProps } from '../sheetScreen';

const ORIENTATION_NAMES = { portrait: 'Portrait', landscape: 'Landscape' };
const PLACEMENT_NAMES = { end: 'At the end', afterEach: 'After each page', separate: 'In a separate file' };

function PageSetup({ session, onClose }: SheetProps) {
  const project = useStore(session.store, (state) => state.history.present);
  const setup = project.pageSetup;
  const { refusal } = previewOf(session, project);
  const [margin, setMargin] = useState<{ text: string; fault?: string }>({ text: String(setup.marginMm) });

  function typeMargin(text: string) {
    const marginMm = Number(text.replace(',', '.'));
    const fault = shapeFault(pageSetupSchema, { ...setup, marginMm });
    setMargin({ text, fault });
    if (!fault) session.setPage({ marginMm }, 'marginMm');
  }
  const stepMargin = (by: number) =>
    typeMargin(String((by > 0 ? Math.floor : Math.ceil)(setup.marginMm) + by));

  const footer = (
    <>
      {refusal ? <Notice kind="error" message={refusal} /> : null}
      <Button kind="main" label="Done" disabled={margin.fault !== undefined} onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Page setup" onClose={onClose} footer={footer}>
      <Choice
        label="Page size"
        options={PAGE_SIZE_IDS}
        nameOf={(id) => PAGE_SIZES[id].name}
        value={setup.size}
        onChange={(size) => session.setPage({ size })}
      />
      <Choice
        label="Orientation"
        options={ORIENTATIONS}
        nameOf={(id) => ORIENTATION_NAMES[id]}
        value={setup.orientation}
        onChange={(orientation) => session.setPage({ orientation })}
      />
      <Labeled label="Margins in mm" fault={margin.fault}>
        <Row gap={4}>
          <IconButton
            icon={mdiMinus}
            label="Narrower margins"
            disabled={setup.marginMm <= MARGIN_MM.least}
            onPress={() => stepMargin(-1)}
          />
          <Input
            label="Margins in mm"
            inputMode="decimal"
            value={margin.text}
            fault={margin.fault}
            onChangeText={typeMargin}
            style={{ width: 80, textAlign: 'center' }}
          />
          <IconButton
            icon={mdiPlus}
            label="Wider margins"
            disabled={setup.marginMm >= MARGIN_MM.most}
            onPress={() => stepMargin(1)}
          />
        </Row>
      </Labeled>
      <Toggle
        label="Include solutions"
        value={setup.includeSolutions}
        onChange={(includeSolutions) => session.setPage({ includeSolutions })}
      />
      {setup.includeSolutions ? (
        <Choice
          label="Solutions go"
          options={SOLUTION_PLACEMENTS}
          nameOf={(id) => PLACEMENT_NAMES[id]}
          value={setup.solutionPlacement}
          onChange={(solutionPlacement) => session.setPage({ solutionPlacement })}
        />
      ) : null}
    </Sheet>
  );
}

export const PageSetupScreen = sheetScreen(PageSetup);
