import { useState } from 'react';
import { Button, Touch } from '../../ui/Button';
import { Hint } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { Column, Fault } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useLoaded } from '../../ui/useLoaded';

/** scripts/licenses.js writes the file. */
const loadLicenses = async () => (await import('./licenses.json')).default;

export function Licenses({ onClose }: { onClose: () => void }) {
  const { value: licenses = [], fault } = useLoaded(loadLicenses);
  const [opened, setOpened] = useState<string>();
  return (
    <Dialog title="Licenses" tall footer={<Button label="Close" onPress={onClose} />} onClose={onClose}>
      <Fault>{fault}</Fault>
      <Column gap={0}>
        {licenses.map(({ name, license, text }) => (
          <Column key={name} gap={0}>
            <Touch
              label={`${name}: ${license}`}
              aria-expanded={name === opened}
              onPress={() => setOpened(name === opened ? undefined : name)}
              style={{ paddingVertical: 6 }}
            >
              <Text>{name}</Text>
              <Hint>{license}</Hint>
            </Touch>
            {name === opened ? <Hint>{text}</Hint> : null}
          </Column>
        ))}
      </Column>
    </Dialog>
  );
}
