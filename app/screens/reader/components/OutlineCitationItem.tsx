import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { formatCitation } from '@/data/ranges/lineRange';
import type { TranscriptCitation } from '@/data/repositories/outlineRepository';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

interface OutlineCitationItemProps {
  citation: TranscriptCitation;
  closePopover: () => void;
}

/** The popover's row for an outline that cites the line. It opens the outline at that item. */
export function OutlineCitationItem({
  citation,
  closePopover,
}: OutlineCitationItemProps): ReactNode {
  const navigation = useAppNavigation();
  const { id: citationId, itemId, itemText, outlineId, outlineTitle, range } = citation;
  return (
    <ListRow
      title={t('outlines.add.citedIn', { title: outlineTitle })}
      subtitle={[formatCitation(range), itemText].filter(Boolean).join(' · ')}
      leading={<Icon name="list-outline" size={20} color="primary" />}
      trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
      onPress={() => {
        closePopover();
        navigation.navigate('Outline', { outlineId, itemId, citationId });
      }}
    />
  );
}
