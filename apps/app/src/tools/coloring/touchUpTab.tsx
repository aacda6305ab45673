import { MOST_TOUCHES, type ColoringPayload } from '@puzzle-book/engine/tools/coloring/settings';
import { Button, Links } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { Slider } from '../../ui/Slider';
import type { PanelProps, Tab } from '../toolFront';
import { PEN_IDS, PENS, usePen } from './pen';
import { TouchUpStage } from './TouchUpStage';

function TouchUpPanel({ session, payload: { art, touches, loop } }: PanelProps<ColoringPayload>) {
  const { pen, rubber } = usePen();
  return (
    <>
      {art ? null : (
        <Notice message="Convert the photo first. Your touches are kept when you convert again." />
      )}
      {touches.length >= MOST_TOUCHES ? (
        <Notice message={`A page takes up to ${MOST_TOUCHES} touches.`} />
      ) : null}
      <Choice
        label="Pen"
        hint={PENS[pen].hint}
        options={PEN_IDS}
        nameOf={(id) => PENS[id].name}
        value={pen}
        onChange={(chosen) => usePen.setState({ pen: chosen, isMoving: false })}
      />
      {pen === 'rub' ? (
        <Slider
          label="Rubber size"
          least={1}
          most={20}
          value={rubber}
          onChange={(size) => usePen.setState({ rubber: size })}
          onRelease={session.endStep}
        />
      ) : null}
      <Links>
        {touches.length > 0 ? (
          <Button kind="link" label="Remove my touches" onPress={() => session.set({ touches: [] })} />
        ) : null}
        {loop ? (
          <Button kind="link" label="Remove the loop" onPress={() => session.set({ loop: null })} />
        ) : null}
      </Links>
    </>
  );
}

export const touchUpTab: Tab<ColoringPayload> = {
  name: 'Touch up',
  fields: [],
  Panel: TouchUpPanel,
  Stage: TouchUpStage,
};
