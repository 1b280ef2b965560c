import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';

interface PaneHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a button that returns to the list of exhibits. */
  onShowList?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function PaneHeader({
  onShowList,
  onClose,
  children,
  ...titles
}: PaneHeaderProps): ReactNode {
  return (
    <Header
      {...titles}
      hasBackButton={false}
      leading={
        onShowList && (
          <IconButton
            icon="chevron-back"
            label={t('exhibits.pane.showList')}
            onPress={onShowList}
          />
        )
      }
    >
      {children}
      <IconButton icon="close" label={t('exhibits.pane.close')} onPress={() => onClose()} />
    </Header>
  );
}
