import type { ReactNode } from 'react';
import type { ListingFormat } from '@/data/core/entities';
import { t } from '@/i18n';
import { ButtonGroup } from '@/components/ui/ButtonGroup';

const FORMATS = ['pdf', 'txt', 'xlsx'] as const;

interface FormatSelectorProps {
  value: ListingFormat;
  onChange: (format: ListingFormat) => void;
}

export function FormatSelector({ value, onChange }: FormatSelectorProps): ReactNode {
  return (
    <ButtonGroup
      label={t('reports.form.format')}
      options={FORMATS.map((format) => ({ value: format, label: t(`reports.formats.${format}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}
