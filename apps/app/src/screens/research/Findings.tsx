import { mdiBookOpenPageVariantOutline } from '@mdi/js';
import { PRICING } from '@puzzle-book/engine/book/options';
import { trimName } from '@puzzle-book/engine/book/kdp';
import { HOW_SCORED, metricsOf } from '@puzzle-book/engine/research/metrics';
import type { Note } from '@puzzle-book/engine/research/note';
import { among, option } from '@puzzle-book/engine/tools/options';
import { OptionFields } from '../../tools/shared/OptionFields';
import { Button } from '../../ui/Button';
import { Figures, Heading, Hint } from '../../ui/Card';
import { Column, Row, useCardStyle } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { NONE, shownCount, shownMoney, shownPrice } from './figures';
import { PriceChart } from './PriceChart';

const ESTIMATE_OPTIONS = [
  option<Note>('market', PRICING[0].label, PRICING[0].form),
  // Every trim costs as one of these two does.
  option<Note>('trim', 'Page size', among(['6x9', '8.5x11'] as const, trimName)),
];

export function Headline({ note }: { note: Note }) {
  const metrics = metricsOf(note);
  const card = useCardStyle();
  const figures = [
    ['Average price', shownPrice(metrics?.avgPrice)],
    ['Average reviews', shownCount(metrics?.avgReviews)],
    ['Competition score', shownCount(metrics?.score)],
    ['Opportunity', metrics?.opportunity ?? NONE],
  ];
  return (
    <Column>
      <Row role="list" aria-label="Metrics" wrap style={{ alignItems: 'stretch' }}>
        {figures.map(([label, value]) => (
          <Column
            key={label}
            role="listitem"
            gap={0}
            style={[card, { flexBasis: 140, flexGrow: 1, padding: 12 }]}
          >
            <Hint>{label}</Hint>
            <Text size="display">{value}</Text>
          </Column>
        ))}
      </Row>
      <Hint>{HOW_SCORED}</Hint>
    </Column>
  );
}

interface Props {
  note: Note;
  onChange: (changes: Partial<Note>) => void;
  onStartBook: (price?: number) => void;
}

export function Findings({ note, onChange, onStartBook }: Props) {
  const metrics = metricsOf(note);
  const estimate = metrics?.estimate;
  return (
    <Column gap={12}>
      {metrics ? (
        <>
          <Heading>Price against reviews</Heading>
          <PriceChart competitors={note.competitors} />
          <Figures
            lastIsLarge
            rows={[
              ['Median price', shownPrice(metrics.medianPrice)],
              ['Median reviews', shownCount(metrics.medianReviews)],
              ['Average rating', shownCount(metrics.avgRating)],
              ['Average pages', shownCount(metrics.avgPages)],
              ['Estimated royalty', shownMoney(estimate?.royalty, note.market)],
            ]}
          />
          <Hint>
            {estimate
              ? `For ${estimate.pages} black-and-white pages at the median price, by KDP’s rates.`
              : 'Enter a page count for an estimate of the royalty.'}
          </Hint>
          <OptionFields options={ESTIMATE_OPTIONS} payload={note} onChange={onChange} />
        </>
      ) : null}
      <Button
        icon={mdiBookOpenPageVariantOutline}
        label="Start a book for this niche"
        onPress={() => onStartBook(metrics?.medianPrice)}
      />
    </Column>
  );
}
