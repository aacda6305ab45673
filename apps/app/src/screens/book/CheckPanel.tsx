import { mdiCheckCircle } from '@mdi/js';
import { describe, errorsIn, passedChecks, type Finding } from '@puzzle-book/engine/book/findings';
import { earningsOf, money } from '@puzzle-book/engine/book/money';
import { NAMING, PRICING } from '@puzzle-book/engine/book/options';
import { AI_DISCLOSURE, formFor, usesPacks } from '@puzzle-book/engine/book/proof';
import { counted } from '@puzzle-book/engine/core/counted';
import { useState } from 'react';
import { OptionFields } from '../../tools/shared/OptionFields';
import { Button } from '../../ui/Button';
import { Figures, Heading, Hint } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row, useCardStyle } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { useShowMore } from '../../ui/useShowMore';
import type { BookPanelProps } from './panel';

const FINDINGS_AT_ONCE = 12;

function Earnings({ session, book, pages }: BookPanelProps & { pages: number }) {
  const earnings = earningsOf(book, pages);
  const sum = (amount: number) => money(amount, book.market);
  return (
    <>
      <Heading>{`At ${sum(book.price)}`}</Heading>
      {earnings ? (
        <Figures
          lastIsLarge
          rows={[
            ['Printing', sum(earnings.cost)],
            ['Lowest price', sum(earnings.lowestPrice)],
            ['You earn', sum(earnings.royalty)],
          ]}
        />
      ) : null}
      <Hint>
        {earnings
          ? 'Estimates, from KDP’s rates of October 2026.'
          : 'There are figures for color in the US store only.'}
      </Hint>
      <OptionFields options={PRICING} payload={book} onChange={session.set} />
      <Heading>On KDP’s form</Heading>
      <Figures rows={formFor(book, pages)} />
      {usesPacks(book) ? <Hint>{AI_DISCLOSURE}</Hint> : null}
    </>
  );
}

export function CheckPanel({
  findings,
  settled,
  ...props
}: BookPanelProps & { findings?: Finding[]; settled: boolean }) {
  const { session, book, proof, faultOf, showPage, editPiece } = props;
  const { success } = usePalette();
  const card = useCardStyle();
  const [limit, showMore] = useShowMore(findings?.length ?? 0, FINDINGS_AT_ONCE);
  // Once shown, the fields stay, or they would vanish at the first letter typed.
  const [asksNames, setAsksNames] = useState(false);
  if (!asksNames && findings?.some(({ check }) => check === 'naming')) setAsksNames(true);
  const errors = errorsIn(findings).length;
  const verdict =
    errors > 0
      ? `${counted(errors, 'thing')} to fix`
      : book.printer === 'kdp'
        ? 'Ready for KDP'
        : 'Ready to print';
  const passed = findings && proof?.pieces.length ? passedChecks(book, findings) : [];

  return (
    <Column gap={12}>
      <Text role="status" strong>
        {settled ? verdict : 'Checking…'}
      </Text>
      {findings?.slice(0, limit).map((finding) => {
        const { message, severity, pages, place, fix } = finding;
        return (
          <Notice key={message} kind={severity} message={describe(finding)}>
            {fix ? (
              <Button label={fix.label} disabled={!settled} onPress={() => session.set(fix.change)} />
            ) : null}
            {place ? <Button label="Edit" disabled={!settled} onPress={() => editPiece(place)} /> : null}
            {pages.length > 0 ? (
              <Button label={`Show page ${pages[0]}`} onPress={() => showPage(pages[0])} />
            ) : null}
          </Notice>
        );
      })}
      {showMore}
      {asksNames ? (
        <OptionFields
          options={NAMING.filter(({ key }) => key !== 'subtitle').map((each) => ({
            ...each,
            label: `Book ${each.key}`,
          }))}
          payload={book}
          faultOf={faultOf}
          onChange={session.set}
        />
      ) : null}
      {passed.length > 0 ? (
        <Column role="list" style={[card, { padding: 12 }]}>
          {passed.map((name) => (
            <Row key={name} role="listitem">
              <Icon path={mdiCheckCircle} color={success} size={18} />
              <Text size="small">{name}</Text>
            </Row>
          ))}
        </Column>
      ) : null}
      {book.printer === 'kdp' && proof?.pieces.length ? (
        <Earnings {...props} pages={proof.pages.length} />
      ) : null}
    </Column>
  );
}
