import { mdiAlertCircle } from '@mdi/js';
import { CENTERED_ROW, Touch } from './Button';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { usePalette } from './theme';

interface Props<Name> {
  names: readonly Name[];
  current: Name;
  isFaulty?: (name: Name) => boolean;
  onChange: (name: Name) => void;
}

export function Tabs<Name extends string>({ names, current, isFaulty, onChange }: Props<Name>) {
  const { accent, hairline, error } = usePalette();
  return (
    <Row role="tablist" gap={0}>
      {names.map((name) => {
        const chosen = name === current;
        const faulty = isFaulty?.(name);
        return (
          <Touch
            key={name}
            role="tab"
            label={faulty ? `${name}, has a fault` : name}
            aria-selected={chosen}
            onPress={() => onChange(name)}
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
              {name}
            </Text>
            {faulty ? <Icon path={mdiAlertCircle} color={error} size={16} /> : null}
          </Touch>
        );
      })}
    </Row>
  );
}
