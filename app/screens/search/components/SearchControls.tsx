import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Header } from '@/components/ui/Header';
import { ScopeKindSelector, ScopeTargetPicker } from '@/components/scope/ScopeSelector';
import { SearchField } from '@/components/ui/SearchField';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import type { Scope, Transcript } from '@/data/core/entities';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import type { SearchRequest } from '@/features/search/parseQuery';
import { t } from '@/i18n';

const ROLES = ['question', 'answer'] as const;

export interface SearchInputs {
  request: SearchRequest;
  scope: Scope;
  onRequestChange: (request: SearchRequest) => void;
  onScopeChange: (scope: Scope) => void;
}

interface SearchControlsProps extends SearchInputs {
  transcripts: readonly Transcript[];
  autoFocus: boolean;
}

/** The header with the query field, and the scope and filter controls beside or below it. */
export function SearchControls(props: SearchControlsProps): ReactNode {
  const { request, scope, transcripts, autoFocus, onRequestChange, onScopeChange } = props;
  const styles = useStyles();
  const { isCompact } = useSizeClass();
  const { isWide } = useTextSizeClass();
  const scopeProps = { transcripts, scope, onChange: onScopeChange };

  const filters = (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.filters}
      contentContainerStyle={[styles.chips, isCompact && styles.gutters]}
    >
      <Chip
        label={t('search.wholeWord')}
        isChecked={request.isWholeWord}
        onPress={() => onRequestChange({ ...request, isWholeWord: !request.isWholeWord })}
      />
      {ROLES.map((role) => (
        <Chip
          key={role}
          label={t(`search.roles.${role}`)}
          isChecked={request.role === role}
          onPress={() => onRequestChange({ ...request, role: request.role === role ? null : role })}
        />
      ))}
    </ScrollView>
  );
  const targetPicker = scope.kind !== 'case' && (
    <View style={isCompact ? styles.gutters : styles.regularTarget}>
      <ScopeTargetPicker {...scopeProps} />
    </View>
  );

  return (
    <>
      <Header>
        <View style={styles.headerControls}>
          <SearchField
            label={t('search.field')}
            value={request.query}
            onChangeText={(query) => onRequestChange({ ...request, query })}
            autoFocus={autoFocus}
            containerStyle={styles.field}
          />
          {!isCompact && <ScopeKindSelector {...scopeProps} style={styles.regularScope} />}
          {isWide && filters}
        </View>
      </Header>
      {isCompact && (
        <View style={[styles.band, styles.compactBand]}>
          <ScopeKindSelector {...scopeProps} style={styles.compactScope} />
          {targetPicker}
          {filters}
        </View>
      )}
      {!isCompact && (!isWide || targetPicker) && (
        <View style={[styles.band, styles.regularBand, styles.gutters]}>
          {!isWide && filters}
          {targetPicker}
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  headerControls: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingRight: SPACING.sm,
  },
  field: { flex: 1, minWidth: 180 },
  regularScope: { minWidth: 270, flexShrink: 1 },
  compactScope: { marginHorizontal: SPACING.lg },
  band: { borderBottomWidth: 1, borderBottomColor: colors.border, paddingVertical: SPACING.xs },
  compactBand: { gap: 6, paddingTop: SPACING.sm },
  regularBand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  gutters: { paddingHorizontal: SPACING.lg },
  regularTarget: { flex: 1, minWidth: 220, maxWidth: 480, paddingVertical: 2 },
  filters: { flexGrow: 0 },
  chips: { gap: SPACING.sm },
}));
