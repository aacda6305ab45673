import {
  keepsAccentsByDefault,
  LANGUAGE_NAMES,
  LANGUAGES,
  type Language,
} from '@puzzle-book/engine/core/language';
import type { WordPayload } from '@puzzle-book/engine/tools/wordTool';
import { Choice, Toggle } from '../../ui/Choice';
import { setterOf, type PanelProps } from '../toolFront';

export const LanguageChoice = (props: { value: Language; onChange: (language: Language) => void }) => (
  <Choice label="Language" options={LANGUAGES} nameOf={(language) => LANGUAGE_NAMES[language]} {...props} />
);

/** For a word puzzle, where the language also sets the spelling. */
export function LanguageFields<Payload extends WordPayload>({
  session,
  payload,
}: Pick<PanelProps<Payload>, 'session' | 'payload'>) {
  const set = setterOf<WordPayload>(session);
  return (
    <>
      <LanguageChoice
        value={payload.language}
        onChange={(language) => set({ language, keepAccents: keepsAccentsByDefault(language) })}
      />
      <Toggle
        label="Keep accents"
        hint="Off, the grid follows the language’s custom, such as E for É"
        value={payload.keepAccents}
        onChange={(keepAccents) => set({ keepAccents })}
      />
    </>
  );
}
