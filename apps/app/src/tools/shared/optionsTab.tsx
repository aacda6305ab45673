import { LANGUAGE_OPTION, type Option } from '@puzzle-book/engine/tools/options';
import type { BasePayload, Tool } from '@puzzle-book/engine/tools/tool';
import { classOptions, isWordTool, wordOptions } from '@puzzle-book/engine/tools/wordTool';
import { faultOf, type Tab } from '../toolFront';
import { NameLine } from './NameLine';
import { OptionFields } from './OptionFields';

const IN_CLASS_TAB = ['instructions', ...classOptions().map(({ key }) => key)];
const WITH_LANGUAGE = wordOptions().map(({ key }) => key);

/** A tab with a control for each of the tool's own options, and for the language. */
export function optionsTab<Payload extends BasePayload>(name: string, tool: Tool<Payload>): Tab<Payload> {
  const own = tool.options.filter(({ key }) => !IN_CLASS_TAB.includes(key));
  const options = [
    ...own.filter(({ key }) => !WITH_LANGUAGE.includes(key)),
    LANGUAGE_OPTION as Option<Payload>,
    ...own.filter(({ key }) => WITH_LANGUAGE.includes(key)),
  ];
  return {
    name,
    fields: own.map(({ key }) => key),
    Panel: ({ session, payload, problems }) => (
      <>
        <OptionFields
          options={options}
          payload={payload}
          faultOf={(key) => faultOf(problems, key)}
          onChange={session.set}
        />
        {isWordTool(tool) ? null : <NameLine session={session} payload={payload} />}
      </>
    ),
  };
}
