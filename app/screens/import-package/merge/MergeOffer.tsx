import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { FormSection } from '@/components/ui/FormSection';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Case } from '@/data/core/entities';
import type { MergeTargets } from '@/features/merging/matchFiles';
import { t } from '@/i18n';

interface MergeOfferProps {
  targets: MergeTargets;
  onChoose: (target: Case) => void;
}

/** The cases into which a file can be merged. */
export function MergeOffer({
  targets: { cases, isSameCase },
  onChoose,
}: MergeOfferProps): ReactNode {
  return (
    <FormSection
      title={t(isSameCase ? 'merging.offer.title' : 'merging.offer.sharedTextTitle')}
      hint={t('merging.offer.message')}
    >
      <Card>
        {cases.map((target, index) => (
          <ListRow
            key={target.id}
            title={t('merging.offer.action', { name: target.name })}
            titleColor="primary"
            isSemibold
            leading={<IconTile icon="git-merge-outline" />}
            trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
            hasSeparator={index < cases.length - 1}
            onPress={() => onChoose(target)}
          />
        ))}
      </Card>
    </FormSection>
  );
}
