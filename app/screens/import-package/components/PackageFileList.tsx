import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatFileSize } from '@/data/files/formatFileSize';
import type { Manifest } from '@/features/case-package/manifestSchema';
import type { CasePackage } from '@/features/case-package/openCasePackage';
import { formatCalendarDate, formatTranscriptTitle } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';

type ListItem =
  | { type: 'header'; title: string; count: number }
  | { type: 'transcript'; transcript: Manifest['transcripts'][number] }
  | { type: 'exhibit'; exhibit: Manifest['exhibits'][number] };

function createSection(title: string, items: ListItem[]): ListItem[] {
  return items.length === 0 ? [] : [{ type: 'header', title, count: items.length }, ...items];
}

function createItems({ transcripts, exhibits }: Manifest): ListItem[] {
  return [
    ...createSection(
      t('casePackage.contents.transcriptCount'),
      transcripts.map((transcript) => ({ type: 'transcript', transcript })),
    ),
    ...createSection(
      t('casePackage.contents.exhibitCount'),
      exhibits.map((exhibit) => ({ type: 'exhibit', exhibit })),
    ),
  ];
}

interface PackageFileListProps {
  casePackage: CasePackage;
  header?: ReactElement;
}

/** The transcripts and exhibits of a package. */
export function PackageFileList({ casePackage, header }: PackageFileListProps): ReactNode {
  const { manifest, archive } = casePackage;
  const items = useMemo(() => createItems(manifest), [manifest]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.type) {
      case 'header':
        return <SectionHeader title={item.title} count={item.count} />;
      case 'transcript':
        return (
          <ListRow
            title={formatTranscriptTitle(item.transcript)}
            subtitle={t('casePackage.import.transcriptDetails', {
              date: formatCalendarDate(item.transcript.date),
              pages: t('common.pageCount', { count: item.transcript.pageCount }),
            })}
            leading={<Icon name="document-text-outline" color="primary" />}
          />
        );
      case 'exhibit':
        return (
          <ListRow
            title={item.exhibit.label}
            subtitle={formatFileSize(archive.getSize(item.exhibit.entry))}
            leading={<Icon name="documents-outline" color="primary" />}
          />
        );
    }
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      getItemType={({ type }) => type}
      ListHeaderComponent={header}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
