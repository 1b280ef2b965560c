import { attempt } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useDialogs } from '@/components/overlays/useDialogs';
import { ScopeKindSelector, ScopeTargetPicker } from '@/components/scope/ScopeSelector';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Header } from '@/components/ui/Header';
import { SearchField } from '@/components/ui/SearchField';
import { Touchable } from '@/components/ui/Touchable';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import type { Scope, Transcript } from '@/data/core/entities';
import { createStyles } from '@/design/theme';
import { ROW, SPACING, TOUCH_TARGET } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import {
  describeQuery,
  hasOperators,
  parseQuery,
  type SearchRequest,
} from '@/features/search/parseQuery';
import { t } from '@/i18n';
import { ScopeChip } from './ScopeChip';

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
  /** True until the user edits the query. Focus then selects it, so that typing replaces it. */
  isInitialQuery: boolean;
  onSubmit: () => void;
}

/** Describes how a query with operators was parsed, with a button that toggles `request.mode`. */
function QueryInterpretation({ request, onRequestChange }: SearchInputs): ReactNode {
  const styles = useStyles();
  const isLiteral = request.mode === 'literal';
  const operatorRequest = { ...request, mode: undefined };
  const [error, query] = attempt(() => parseQuery(operatorRequest));
  if (!error && !(query && hasOperators(operatorRequest, query))) return null;

  const description = query
    ? t('search.reading.label', { text: describeQuery(query) })
    : t('search.reading.invalid');
  return (
    <View style={[styles.band, styles.interpretation]}>
      <AppText
        variant="secondary"
        color="textSecondary"
        numberOfLines={3}
        style={styles.interpretationText}
      >
        {isLiteral ? t('search.reading.literal') : description}
      </AppText>
      <Touchable
        feedback="fade"
        onPress={() => onRequestChange({ ...request, mode: isLiteral ? undefined : 'literal' })}
        style={styles.modeButton}
      >
        <AppText variant="secondary" color="primary" isSemibold>
          {t(isLiteral ? 'search.reading.useOperators' : 'search.reading.useLiteral')}
        </AppText>
      </Touchable>
    </View>
  );
}

/** The header with the query field, and the scope and filter controls beside or below it. */
export function SearchControls(props: SearchControlsProps): ReactNode {
  const { request, scope, transcripts, autoFocus, onRequestChange, onScopeChange } = props;
  const styles = useStyles();
  const dialogs = useDialogs();
  const { isCompact } = useSizeClass();
  const { isWide } = useTextSizeClass();
  const scopeProps = { transcripts, scope, onChange: onScopeChange };

  function changeQuery(query: string): void {
    onRequestChange({ ...request, query, mode: query === '' ? undefined : request.mode });
  }

  function chooseRole(): Promise<void> {
    Keyboard.dismiss();
    return dialogs.showActions({
      title: t('search.speakerTitle'),
      actions: [null, ...ROLES].map((role) => ({
        label: t(`search.roles.${role ?? 'all'}`),
        icon: role === request.role ? 'radio-button-on' : 'radio-button-off',
        run: () => onRequestChange({ ...request, role }),
      })),
    });
  }

  const wholeWordChip = (
    <Chip
      label={t('search.wholeWord')}
      isChecked={request.isWholeWord}
      onPress={() => onRequestChange({ ...request, isWholeWord: !request.isWholeWord })}
    />
  );
  const filters = (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.filters}
      contentContainerStyle={styles.chips}
    >
      {wholeWordChip}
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
    <View style={styles.regularTarget}>
      <ScopeTargetPicker {...scopeProps} isHorizontal />
    </View>
  );

  return (
    <>
      <Header>
        <View style={styles.headerControls}>
          <SearchField
            label={t('search.field')}
            value={request.query}
            onChangeText={changeQuery}
            onSubmitEditing={props.onSubmit}
            selectTextOnFocus={props.isInitialQuery}
            autoFocus={autoFocus}
            containerStyle={styles.field}
          />
          {!isCompact && <ScopeKindSelector {...scopeProps} style={styles.regularScope} />}
          {isWide && filters}
        </View>
      </Header>
      {isCompact && (
        <View style={[styles.band, styles.compactBand]}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.compactChips, styles.horizontalPadding]}
          >
            <ScopeChip {...scopeProps} />
            {wholeWordChip}
            <Chip
              label={t(`search.shortRoles.${request.role ?? 'all'}`)}
              aria-label={`${t('search.speakerTitle')}: ${t(`search.roles.${request.role ?? 'all'}`)}`}
              menu={{ isActive: request.role !== null }}
              onPress={chooseRole}
            />
          </ScrollView>
        </View>
      )}
      {!isCompact && (!isWide || targetPicker) && (
        <View style={[styles.band, styles.regularBand, styles.horizontalPadding]}>
          {!isWide && filters}
          {targetPicker}
        </View>
      )}
      <QueryInterpretation {...props} />
    </>
  );
}

const useStyles = createStyles(({ borders }) => ({
  headerControls: { ...ROW, flex: 1, gap: SPACING.md, paddingRight: SPACING.sm },
  field: { flex: 1, minWidth: 180 },
  regularScope: { minWidth: 270, flexShrink: 1 },
  band: { ...borders.bottom, paddingVertical: SPACING.xs },
  compactBand: { paddingVertical: 2 },
  compactChips: { gap: 6 },
  interpretation: { ...ROW, paddingVertical: 0, paddingLeft: SPACING.lg },
  interpretationText: { flex: 1, marginVertical: SPACING.sm },
  modeButton: {
    minHeight: TOUCH_TARGET,
    maxWidth: '50%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  regularBand: { ...ROW, gap: SPACING.md },
  horizontalPadding: { paddingHorizontal: SPACING.lg },
  regularTarget: { flex: 1, minWidth: 220, paddingVertical: 2 },
  filters: { flexGrow: 0 },
  chips: { gap: SPACING.sm },
}));
