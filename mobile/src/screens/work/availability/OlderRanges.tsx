import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '@shared/time';
import { availabilityRoutes } from '@shared/work/availability/routes';
import { Button, MenuRow, Section } from '../../../components';
import { useFormat, usePages } from '../../../hooks';
import { MARKS } from './marks';
import type { RangeDraft } from './RangeSheet';

const SHOWN_AT_FIRST = 3;

interface Props {
  /** The first day that the calendar shows. */
  before: Day;
  onOpen(range: RangeDraft): void;
}

/** The ranges that the calendar does not reach, so that one with a wrong year can be put right. */
export function OlderRanges({ before, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const read = usePages(availabilityRoutes.list, { query: { before } }, { keep: false });
  const [unfolded, setUnfolded] = useState(false);
  const ranges = read.data ?? [];
  const shown = unfolded ? ranges : ranges.slice(0, SHOWN_AT_FIRST);
  if (ranges.length === 0) return null;

  return (
    <Section title={t('availability.older.title')}>
      {shown.map(({ id, kind, from, to }) => (
        <MenuRow
          key={id}
          icon={MARKS[kind].icon}
          title={t(`availability.kinds.${kind}`)}
          subtitle={format.range({ from, to })}
          onPress={() => onOpen({ id, kind, from, to })}
        />
      ))}
      {(read.hasMore || shown.length < ranges.length) && (
        <Button
          kind="plain"
          label={t('availability.older.more')}
          onPress={unfolded ? read.loadMore : () => setUnfolded(true)}
        />
      )}
    </Section>
  );
}
