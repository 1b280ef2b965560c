import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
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
        <ScrollView bounces={false} style={styles.noticeArea}>
          <Notice tone="error" message={errorMessage} style={styles.notice} />
        </ScrollView>
      )}
      <FooterBar status={status}>
        <Button {...buttonProps} style={isCompact && styles.fullWidth} />
      </FooterBar>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // With large text, a long message would cover the controls that resolve it.
  noticeArea: { flexGrow: 0, flexShrink: 0, maxHeight: '25%' },
  notice: {
    paddingHorizontal: SPACING.lg,
    borderRadius: 0,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  fullWidth: { flexGrow: 1 },
}));
