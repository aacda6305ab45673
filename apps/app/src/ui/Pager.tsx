import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { IconButton } from './Button';
import { Row } from './layout';
import { Text } from './Text';
import { TOUCH } from './theme';

interface Props {
  index: number;
  count: number;
  onTurn: (index: number) => void;
  children: string;
}

/** The line under a preview. */
export function Pager({ index, count, onTurn, children }: Props) {
  return (
    <Row gap={0} style={{ justifyContent: 'center', minHeight: TOUCH }}>
      {count > 1 ? (
        <IconButton
          icon={mdiChevronLeft}
          label="Previous page"
          disabled={index === 0}
          onPress={() => onTurn(index - 1)}
        />
      ) : null}
      <Text role="status" size="small" tone="secondary" style={{ textAlign: 'center' }}>
        {children}
      </Text>
      {count > 1 ? (
        <IconButton
          icon={mdiChevronRight}
          label="Next page"
          disabled={index === count - 1}
          onPress={() => onTurn(index + 1)}
        />
      ) : null}
    </Row>
  );
}
