import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { RADIUS, READING_WIDTH, usePalette } from './theme';
import { useAnnounced } from './useAnnounced';

interface BoxProps extends ViewProps {
  gap?: number;
  grow?: boolean;
}

export function Column({ gap = 8, grow, style, ...rest }: BoxProps) {
  return <View style={[{ gap }, grow && { flex: 1 }, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: BoxProps & { wrap?: boolean }) {
  return (
    <Column
      style={[{ flexDirection: 'row', alignItems: 'center', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...rest}
    />
  );
}

export function useCardStyle(): ViewStyle {
  const { card, hairline } = usePalette();
  return { backgroundColor: card, borderColor: hairline, borderWidth: 1, borderRadius: RADIUS + 2 };
}

export function Fault({ children }: { children?: string }) {
  useAnnounced(children);
  if (!children) return null;
  return (
    <Text role="alert" size="small" tone="error">
      {children}
    </Text>
  );
}

/** A control with its label above and its fault beneath. */
export function Labeled({
  label,
  hint,
  fault,
  children,
}: ViewProps & { label: string; hint?: string; fault?: string }) {
  return (
    <Column gap={6}>
      <Text size="small" strong>
        {label}
      </Text>
      {children}
      {hint ? (
        <Text size="small" tone="secondary">
          {hint}
        </Text>
      ) : null}
      <Fault>{fault}</Fault>
    </Column>
  );
}

/** A row of a grid, whose cells keep their width when it is not full. */
export const EvenRow = ({ columns, children }: { columns: number; children: ReactNode[] }) => (
  <Row style={{ alignItems: 'stretch' }}>
    {Array.from({ length: columns }, (_, at) => (
      <Column key={at} grow>
        {children[at]}
      </Column>
    ))}
  </Row>
);

export const ReadingColumn = ({ maxWidth = READING_WIDTH, ...rest }: ViewProps & { maxWidth?: number }) => (
  <Column grow gap={0} style={{ width: '100%', maxWidth, alignSelf: 'center' }} {...rest} />
);
