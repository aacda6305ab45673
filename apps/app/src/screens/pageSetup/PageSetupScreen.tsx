import {
  MARGIN_MM,
  ORIENTATIONS,
  PAGE_SIZE_IDS,
  PAGE_SIZES,
  pageSetupSchema,
  SOLUTION_PLACEMENTS,
} from '@puzzle-book/engine/page/setup';
import { isPictureTool } from '@puzzle-book/engine/tools/pictureTool';
import { shapeFault } from '@puzzle-book/engine/tools/validation';
import { useState } from 'react';
import { useStore } from 'zustand';
import { previewOf } from '../../session/pages';
import type { Session } from '../../session/session';
import { Button } from '../../ui/Button';
import { Choice, Toggle } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Screen';
import { Stepper } from '../../ui/Stepper';
import { sheetScreen, type SheetProps } from '../sheetScreen';

const ORIENTATION_NAMES = { portrait: 'Portrait', landscape: 'Landscape' };
const PLACEMENT_NAMES = { end: 'At the end', afterEach: 'After each page', separate: 'In a separate file' };

function PageSetup({ session, onClose }: SheetProps) {
  const project = useStore(session.store, (state) => state.history.present);
  const hasSolutions = !isPictureTool(session.tool);
  const setup = project.pageSetup;
  const { refusal } = previewOf(session as Session, project);
  const [marginFault, setMarginFault] = useState<string>();

  const footer = (
    <>
      {refusal ? <Notice kind="error" message={refusal} /> : null}
      <Button kind="main" label="Done" disabled={marginFault !== undefined} onPress={onClose} />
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
      <Stepper
        label="Margins in mm"
        steps={['Narrower margins', 'Wider margins']}
        {...MARGIN_MM}
        decimal
        value={setup.marginMm}
        faultOf={(marginMm) => shapeFault(pageSetupSchema, { ...setup, marginMm })}
        onFault={setMarginFault}
        onChange={(marginMm) => session.setPage({ marginMm }, 'marginMm')}
      />
      {hasSolutions ? (
        <Toggle
          label="Include solutions"
          value={setup.includeSolutions}
          onChange={(includeSolutions) => session.setPage({ includeSolutions })}
        />
      ) : null}
      {hasSolutions && setup.includeSolutions ? (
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
