import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from './Button';
import { mdiClose } from '@mdi/js';
import { Column, Row } from './layout';
import { Text } from './Text';
import { RADIUS, usePalette } from './theme';
import { useAnnounced } from './useAnnounced';

interface Props {
  kind?: 'error' | 'warning';
  message: string;
  onDismiss?: () => void;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({ kind = 'warning', message, onDismiss, children }: Props) {
  const backgroundColor = usePalette()[kind === 'error' ? 'errorWash' : 'warningWash'];
  useAnnounced(kind === 'error' ? message : undefined);
  return (
    <Row gap={0} style={{ backgroundColor, borderRadius: RADIUS }}>
      <Column grow style={{ padding: 12 }}>
        <Text role="alert" size="small">
          {message}
        </Text>
        {Children.toArray(children).length > 0 ? <Row wrap>{children}</Row> : null}
      </Column>
      {onDismiss ? <IconButton icon={mdiClose} label="Dismiss" onPress={onDismiss} /> : null}
    </Row>
  );
}

/** `done` runs from 0 to 1. */
export function Progress({ label, done, onCancel }: { label: string; done: number; onCancel: () => void }) {
  const { hairline, accent } = usePalette();
  const percent = Math.round(done * 100);
  return (
    <Row gap={16}>
      <Column grow gap={6}>
        <Text size="small">{label}</Text>
        <View
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuenow={percent}
          aria-valuemin={0}
          aria-valuemax={100}
          style={{ height: 6, borderRadius: 3, backgroundColor: hairline }}
        >
          <View
            style={{ height: 6, borderRadius: 3, backgroundColor: accent, width: `${Math.max(3, percent)}%` }}
          />
        </View>
      </Column>
      <Button label="Cancel" onPress={onCancel} />
    </Row>
  );
}
