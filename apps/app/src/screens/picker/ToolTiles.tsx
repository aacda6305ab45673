import { mdiBookOpenPageVariant, mdiChartBar, mdiChevronDown, mdiChevronRight, mdiChevronUp } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { host } from '../../platform/host';
import type { ScreenProps } from '../../routes';
import { FRONTS } from '../../tools/registry';
import type { ToolFront } from '../../tools/toolFront';
import { CENTERED_ROW, Touch } from '../../ui/Button';
import { Badge, Hint, type Emblem } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row, useCardStyle } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';

const RESEARCH = { icon: mdiChartBar, colors: { ink: '#11616B', wash: '#D9EFF1' } };
const BOOK_BLURB = 'Puzzles, answers and cover, ready to print';

function Tile({
  name,
  blurb,
  emblem,
  onPress,
}: {
  name: string;
  blurb: string;
  emblem: Emblem;
  onPress: () => void;
}) {
  return (
    <Touch
      label={`${name}: ${blurb}`}
      onPress={onPress}
      style={[useCardStyle(), { flexBasis: '30%', minWidth: 148, flexGrow: 1, padding: 16, gap: 12 }]}
    >
      <Badge {...emblem} />
      <Column gap={2}>
        <Text strong>{name}</Text>
        <Hint>{blurb}</Hint>
      </Column>
    </Touch>
  );
}

/** `opening` says whether what is chosen lies over this screen, or takes its place. */
export function ToolTiles({ opening }: { opening: 'push' | 'replace' }) {
  const navigation = useNavigation<ScreenProps<'Home'>['navigation']>();
  const card = useCardStyle();
  const { ink, card: paper } = usePalette();
  const [showsMore, setShowsMore] = useState(false);
  const more = FRONTS.filter(({ isExtra }) => isExtra);
  const moreNames = more.map(({ tool }) => tool.name).join(', ');
  const tileOf = (front: ToolFront) => (
    <Tile
      key={front.tool.id}
      name={front.tool.name}
      blurb={front.blurb}
      emblem={front}
      onPress={() => navigation[opening]('Editor', { id: host.newId(), tool: front.tool.id })}
    />
  );

  return (
    <Column gap={12}>
      <Touch
        label={`Make a book: ${BOOK_BLURB}`}
        onPress={() => navigation[opening]('NewBook')}
        style={[card, CENTERED_ROW, { backgroundColor: ink, borderColor: ink, padding: 16, gap: 16 }]}
      >
        <Icon path={mdiBookOpenPageVariant} color={paper} size={32} />
        <Column grow gap={2}>
          <Text strong tone="card">
            Make a book
          </Text>
          <Text size="small" tone="card">
            {BOOK_BLURB}
          </Text>
        </Column>
        <Icon path={mdiChevronRight} color={paper} />
      </Touch>
      <Row wrap gap={12} style={{ alignItems: 'stretch' }}>
        {FRONTS.filter(({ isExtra }) => !isExtra).map(tileOf)}
        <Tile
          name="Market Research"
          blurb="Compare niches and prices"
          emblem={RESEARCH}
          onPress={() => navigation[opening]('Research')}
        />
      </Row>
      <Touch
        label={`More puzzles: ${moreNames}`}
        aria-expanded={showsMore}
        onPress={() => setShowsMore(!showsMore)}
        style={[card, CENTERED_ROW, { padding: 16 }]}
      >
        <Text strong style={{ flexGrow: 1, flexShrink: 0 }}>
          More puzzles
        </Text>
        <Text size="small" tone="secondary" numberOfLines={1}>
          {moreNames}
        </Text>
        <Icon path={showsMore ? mdiChevronUp : mdiChevronDown} color={ink} />
      </Touch>
      {showsMore ? (
        <Row wrap gap={12} style={{ alignItems: 'stretch' }}>
          {more.map(tileOf)}
        </Row>
      ) : null}
    </Column>
  );
}
