import { mdiChevronRight } from '@mdi/js';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CENTERED_ROW, Touch } from './Button';
import { Icon } from './Icon';
import { Column, Row, useCardStyle } from './layout';
import { Text } from './Text';
import { RADIUS, usePalette } from './theme';

export interface Emblem {
  icon: string;
  colors: { ink: string; wash: string };
}

export const Badge = ({ icon, colors }: Emblem) => (
  <View style={[CENTERED_ROW, { width: 44, height: 44, borderRadius: RADIUS, backgroundColor: colors.wash }]}>
    <Icon path={icon} color={colors.ink} size={26} />
  </View>
);

interface Props {
  title: string;
  detail?: string;
  emblem?: Emblem;
  /** At the right, in place of the arrow. */
  aside?: string;
  onPress: () => void;
  /** Buttons of its own, at the right. */
  children?: ReactNode;
}

/** A row that leads somewhere. */
export function Card({ title, detail, emblem, aside, onPress, children }: Props) {
  const { secondary } = usePalette();
  return (
    <Row gap={0} style={useCardStyle()}>
      <Touch
        label={[detail ? `${title}: ${detail}` : title, aside].filter(Boolean).join(', ')}
        onPress={onPress}
        style={[CENTERED_ROW, { flex: 1, gap: 12, padding: 12 }]}
      >
        {emblem ? <Badge {...emblem} /> : null}
        <Column grow gap={2}>
          <Text strong numberOfLines={2}>
            {title}
          </Text>
          {detail ? (
            <Text size="small" tone="secondary">
              {detail}
            </Text>
          ) : null}
        </Column>
        {aside !== undefined ? (
          <Text size="small" tone="secondary" style={{ flexShrink: 0 }}>
            {aside}
          </Text>
        ) : children ? null : (
          <Icon path={mdiChevronRight} color={secondary} />
        )}
      </Touch>
      {children}
    </Row>
  );
}

/** Names with their values, the last of which may be the one that matters. */
export function Figures({
  rows,
  lastIsLarge,
}: {
  rows: [label: string, value: string][];
  lastIsLarge?: boolean;
}) {
  return (
    <Column role="list" style={[useCardStyle(), { padding: 12 }]}>
      {rows.map(([label, value], at) => {
        const large = lastIsLarge && at === rows.length - 1;
        return (
          <Row key={label} role="listitem" gap={12} style={{ justifyContent: 'space-between' }}>
            <Text size="small" tone={large ? 'ink' : 'secondary'} strong={large}>
              {label}
            </Text>
            <Text size={large ? 'title' : 'small'} selectable style={{ textAlign: 'right' }}>
              {value}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

export const Heading = ({ children }: { children: string }) => (
  <Text role="heading" aria-level={2} strong>
    {children}
  </Text>
);

export const Hint = ({ children }: { children: ReactNode }) => (
  <Text size="small" tone="secondary">
    {children}
  </Text>
);
