import type { ReactNode } from 'react';
import { DetailLine } from '@/components/ui/DetailLine';
import type { Designation } from '@/data/core/entities';
import { formatCitation } from '@/data/ranges/lineRange';
import { t } from '@/i18n';
import { useDerivedContent } from '@/screens/reader/stores/readerStores';

/** A line for each designation that `counter` answers. */
export function AnsweredDesignations({ counter }: { counter: Designation }): ReactNode {
  const answeredDesignations = useDerivedContent(({ designations }) =>
    counter.answeredIds.flatMap(
      (answeredId) => designations.find(({ id }) => id === answeredId) ?? [],
    ),
  );
  return answeredDesignations.map(({ id, issueCode, range }) => (
    <DetailLine
      key={id}
      dotColor={issueCode.color}
      text={`${t('trial.record.counterTo', { citation: formatCitation(range) })} · ${issueCode.name}`}
    />
  ));
}
