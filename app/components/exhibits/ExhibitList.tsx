import { sumBy } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FilterableList } from '@/components/ui/FilterableList';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Exhibit } from '@/data/core/entities';
import { getNameKey } from '@/data/core/names';
import type { ExhibitGroup } from '@/features/exhibits/caseExhibits';
import { t } from '@/i18n';
import { useExhibitActions } from './useExhibitActions';

/** This many rows fill about one screen of a phone, so they need no filter field. */
const MAX_UNFILTERED_EXHIBIT_COUNT = 12;

interface ExhibitListProps {
  groups: readonly ExhibitGroup[];
  /** Returns what a row says after the exhibit's page count. */
  describeExhibit: (exhibit: Exhibit) => string | null;
  onOpen: (exhibit: Exhibit) => void;
}

function createRows(
  groups: readonly ExhibitGroup[],
  filterText: string,
): (ExhibitGroup | Exhibit)[] {
  const filterKey = getNameKey(filterText);
  return groups.flatMap((group) => {
    const exhibits =
      filterKey === '' || getNameKey(group.title).includes(filterKey)
        ? group.exhibits
        : group.exhibits.filter(({ label }) => getNameKey(label).includes(filterKey));
    return exhibits.length === 0 ? [] : [{ ...group, exhibits }, ...exhibits];
  });
}

export function ExhibitList({ groups, describeExhibit, onOpen }: ExhibitListProps): ReactNode {
  const showExhibitActions = useExhibitActions();
  const [filterText, setFilterText] = useState('');
  const exhibitCount = sumBy(groups, (group) => group.exhibits.length);

  function renderExhibit(exhibit: Exhibit): ReactElement {
    const { label, pageCount } = exhibit;
    const lengthText =
      pageCount === null ? t('exhibits.pdf') : t('common.pageCount', { count: pageCount });
    const subtitle = [lengthText, describeExhibit(exhibit)].filter(Boolean).join(' · ');
    return (
      <ListRow
        title={label}
        subtitle={subtitle}
        aria-label={`${label}, ${subtitle}`}
        leading={<IconTile icon="document-outline" />}
        onPress={() => onOpen(exhibit)}
        onShowActions={(event) => showExhibitActions(exhibit, event)}
      />
    );
  }

  return (
    <FilterableList
      filterLabel={t('exhibits.filter')}
      filterText={filterText}
      onFilterTextChange={setFilterText}
      isLong={exhibitCount > MAX_UNFILTERED_EXHIBIT_COUNT}
      data={createRows(groups, filterText)}
      keyExtractor={(row) => ('exhibits' in row ? row.key : row.id)}
      getItemType={(row) => ('exhibits' in row ? 'group' : 'exhibit')}
      noMatchesText={t('exhibits.noMatches')}
      renderItem={({ item: row }) =>
        'exhibits' in row ? (
          <SectionHeader title={row.title} detail={row.detail} count={row.exhibits.length} />
        ) : (
          renderExhibit(row)
        )
      }
    />
  );
}
