import { sumBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from '@/components/overlays/ActionSheet';
import { getAnchor } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ListToolbar } from '@/components/ui/ListToolbar';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { formatOutlineCounts } from '@/features/outlines/citationLabels';
import { getDefaultOrder, loadOutline, type OutlineContent } from '@/features/outlines/loadOutline';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { useAppNavigation, type RouteParams, type ScreenProps } from '@/navigation/routes';
import { CitationPane } from './components/CitationPane';
import { ItemList } from './components/ItemList';
import { useOutlineCommands } from './hooks/useOutlineCommands';

const ORDERS = ['user', 'date'] as const;

/** Renders the citation `citationId`, or nothing once it is removed. */
function renderCitation(
  { outline, items }: OutlineContent,
  citationId: string | undefined,
  onClose?: () => void,
): ReactNode {
  for (const item of items) {
    const citation = item.citations.find(({ id }) => id === citationId);
    if (citation)
      return <CitationPane key={citationId} {...{ outline, item, citation, onClose }} />;
  }
  return null;
}

function OutlineEditor(props: { content: OutlineContent } & RouteParams['Outline']): ReactNode {
  const { content, itemId } = props;
  const { outline, items, caseName } = content;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { showActions } = useDialogs();
  const { isCompact, isWide, isShort } = useTextSizeClass();
  const hasPane = !isCompact && !isShort && items.length > 0;
  const [order, setOrder] = useState(itemId ? 'user' : getDefaultOrder(outline));
  const [citationId, setCitationId] = useState(props.citationId);
  const commands = useOutlineCommands(content, order);
  const runAction = useAction(async (action: Action) => action.run());
  const toButtonProps = (action: Action): ButtonProps => ({
    label: action.label,
    icon: action.icon,
    onPress: () => runAction(action),
  });

  const itemCount = items.filter(({ kind }) => kind === 'item').length;
  const citationCount = sumBy(items, ({ citations }) => citations.length);
  const counts = formatOutlineCounts({ kind: outline.kind, itemCount, citationCount });
  const selectedItem = items.find(({ citations }) => citations.some(({ id }) => id === citationId));
  const hasOrders = order === 'date' || items.some(({ date }) => date !== null);
  const orderSelector = hasOrders && itemCount > 0 && (
    <ButtonGroup
      label={t('outlines.order')}
      options={ORDERS.map((value) => ({ value, label: t(`outlines.orders.${value}`) }))}
      value={order}
      onChange={setOrder}
      style={isWide && styles.headerSelector}
    />
  );

  return (
    <>
      <Header title={outline.title} subtitle={isCompact ? counts : `${caseName} · ${counts}`}>
        {itemCount > 0 &&
          (isWide ? (
            <View style={styles.headerControls}>
              {orderSelector}
              <Button {...toButtonProps(commands.stepThrough)} variant="secondary" />
              <Button {...toButtonProps(commands.exportToWord)} />
            </View>
          ) : (
            <IconButton {...toButtonProps(commands.exportToWord)} icon="share-outline" />
          ))}
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.moreActions')}
          onPress={(event) =>
            showActions({
              title: outline.title,
              anchor: getAnchor(event),
              actions: commands.menuActions,
            })
          }
        />
      </Header>
      {items.length === 0 ? (
        <EmptyState
          icon="list-outline"
          title={t('outlines.noItemsTitle')}
          message={t('outlines.noItemsMessage')}
        >
          <Button {...toButtonProps(commands.addItem)} />
          <Button {...toButtonProps(commands.addFromCode)} variant="secondary" />
        </EmptyState>
      ) : (
        <View style={styles.columns}>
          <View style={styles.column}>
            {!isWide && orderSelector && <ListToolbar>{orderSelector}</ListToolbar>}
            <ItemList
              key={order}
              content={content}
              order={order}
              initialItemId={itemId}
              selectedItemId={selectedItem?.id ?? itemId}
              selectedCitationId={hasPane ? citationId : undefined}
              onSelectCitation={(id) => {
                setCitationId(id);
                if (!hasPane)
                  navigation.push('OutlineCitation', { outlineId: outline.id, citationId: id });
              }}
            />
            <FooterBar>
              <FooterButton {...toButtonProps(commands.addItem)} variant="secondary" />
              {isWide ? (
                <FooterButton {...toButtonProps(commands.addFromCode)} variant="secondary" />
              ) : (
                <FooterButton {...toButtonProps(commands.stepThrough)} disabled={itemCount === 0} />
              )}
            </FooterBar>
          </View>
          {hasPane && (
            <View style={[styles.column, styles.pane]}>
              {renderCitation(content, citationId) ?? (
                <EmptyState
                  icon="chatbubbles-outline"
                  title={t('outlines.citation.idleTitle')}
                  message={t('outlines.citation.idleMessage')}
                />
              )}
            </View>
          )}
        </View>
      )}
    </>
  );
}

export function OutlineScreen({ route: { params } }: ScreenProps<'Outline'>): ReactNode {
  const contentQuery = useQuery(loadOutline, params.outlineId);
  return (
    <Screen>
      {!contentQuery.value && <Header title="" />}
      <QueryView query={contentQuery}>
        {(content) => <OutlineEditor content={content} {...params} />}
      </QueryView>
    </Screen>
  );
}

/** The citation pane as a screen, where there is no room for it beside the outline. */
export function OutlineCitationScreen({
  navigation,
  route: { params },
}: ScreenProps<'OutlineCitation'>): ReactNode {
  const contentQuery = useQuery(loadOutline, params.outlineId);
  return (
    <Screen>
      {!contentQuery.value && <Header title="" />}
      <QueryView query={contentQuery}>
        {(content) =>
          renderCitation(content, params.citationId, () => navigation.goBack()) ?? (
            <Header title="" />
          )
        }
      </QueryView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  headerControls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  headerSelector: { width: 190 },

  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  pane: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
