import { mdiAlertCircle } from '@mdi/js';
import type { BasePayload } from '@puzzle-book/engine/tools/tool';
import type { Problem } from '@puzzle-book/engine/tools/validation';
import type { Tab } from '../../tools/toolFront';
import { CENTERED_ROW, Touch } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';

type AnyTab = Tab<BasePayload>;

export const showsProblem = (tab: AnyTab, { path }: Problem): boolean =>
  tab.fields.includes(path.split(/[.[]/)[0]);

interface Props {
  tabs: AnyTab[];
  current: AnyTab;
  problems: Problem[];
  onChange: (tab: AnyTab) => void;
}

export function Tabs({ tabs, current, problems, onChange }: Props) {
  const { accent, hairline, error } = usePalette();
  return (
    <Row role="tablist" gap={0}>
      {tabs.map((tab) => {
        const chosen = tab === current;
        const faulty = problems.some((problem) => !problem.unfinished && showsProblem(tab, problem));
        return (
          <Touch
            key={tab.name}
            role="tab"
            label={faulty ? `${tab.name}, has a fault` : tab.name}
            aria-selected={chosen}
            onPress={() => onChange(tab)}
            style={[
              CENTERED_ROW,
              {
                flex: 1,
                gap: 4,
                minHeight: 48,
                borderBottomWidth: 2,
                borderColor: chosen ? accent : hairline,
              },
            ]}
          >
            <Text strong={chosen} tone={chosen ? 'ink' : 'secondary'}>
              {tab.name}
            </Text>
            {faulty ? <Icon path={mdiAlertCircle} color={error} size={16} /> : null}
          </Touch>
        );
      })}
    </Row>
  );
}
