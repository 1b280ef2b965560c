import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type ChoiceKind = 'checkbox' | 'radio';

const ICONS: Record<ChoiceKind, Record<'checked' | 'unchecked', IconName>> = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
};

interface CheckMarkProps {
  kind?: ChoiceKind;
  isChecked: boolean;
}

/** The icon of a checkbox or radio button. The parent control has the accessibility role. */
export function CheckMark({ kind = 'checkbox', isChecked }: CheckMarkProps): ReactNode {
  const name = ICONS[kind][isChecked ? 'checked' : 'unchecked'];
  return <Icon name={name} color={isChecked ? 'primary' : 'textSecondary'} />;
}

/** A row that is a checkbox or a radio button. */
export function ChoiceRow({
  kind = 'checkbox',
  isChecked,
  leading,
  ...rowProps
}: CheckMarkProps & ListRowProps): ReactNode {
  return (
    <ListRow
      role={kind}
      aria-checked={isChecked}
      {...rowProps}
      leading={
        <>
          <CheckMark kind={kind} isChecked={isChecked} />
          {leading}
        </>
      }
    />
  );
}
