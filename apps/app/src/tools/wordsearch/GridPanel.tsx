import { GRID_SIZES, type WordSearchPayload } from '@puzzle-book/engine/tools/wordsearch/settings';
import { wordSearchTool } from '@puzzle-book/engine/tools/wordsearch/tool';
import { Choice } from '../../ui/Choice';
import { LanguageFields } from '../shared/LanguageFields';
import { offeredSizes } from '../shared/offeredSizes';
import { OptionFields } from '../shared/OptionFields';
import { faultOf, type PanelProps } from '../toolFront';

const OPTIONS = ['directions', 'shape', 'message'].flatMap((wanted) =>
  wordSearchTool.options.filter(({ key }) => key === wanted),
);

export function GridPanel({ session, payload, problems }: PanelProps<WordSearchPayload>) {
  const { sizes, hint } = offeredSizes(session, GRID_SIZES, (gridSize) => ({ gridSize }), payload.gridSize);

  return (
    <>
      <Choice
        label="Grid size"
        hint={hint}
        options={sizes}
        nameOf={(size) => `${size}×${size}`}
        value={payload.gridSize}
        onChange={(gridSize) => session.set({ gridSize })}
      />
      <OptionFields
        options={OPTIONS}
        payload={payload}
        faultOf={(key) => faultOf(problems, key)}
        onChange={session.set}
      />
      <Choice
        label="Letter case"
        options={[true, false]}
        nameOf={(upperCase) => (upperCase ? 'UPPER CASE' : 'lower case')}
        value={payload.upperCase}
        onChange={(upperCase) => session.set({ upperCase })}
      />
      <LanguageFields session={session} payload={payload} />
    </>
  );
}
