import type { ReactNode } from 'react';
import { createStyles } from '../../design/theme';
import { SPACING } from '../../design/tokens';
import { useSizeClass } from '../../design/useSizeClass';
import { Button, type ButtonProps } from '../Button';
import { FooterBar } from '../FooterBar';
import { Notice } from '../Notice';

interface PackageFooterProps extends ButtonProps {
  status: string;
  errorMessage: string | null;
}

/** The main action of a package screen, below the reason why it failed or cannot run. */
export function PackageFooter({
  status,
  errorMessage,
  ...buttonProps
}: PackageFooterProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useSizeClass();
  return (
    <>
      {errorMessage !== null && (
        <Notice tone="error" message={errorMessage} style={styles.notice} />
      )}
      <FooterBar status={status}>
        <Button {...buttonProps} style={isCompact && styles.fullWidth} />
      </FooterBar>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    paddingHorizontal: SPACING.lg,
    borderRadius: 0,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  fullWidth: { flexGrow: 1 },
}));
