import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLeaveGuard } from '../shell/screenContext';
import { colors, radius, space, useIsWide } from '../theme';
import { PagedList, type PagedListProps } from './PagedList';
import { Screen } from './Screen';
import { Scroller } from './Scroller';
import { Touchable } from './Touchable';

interface Props<T> extends Pick<PagedListProps<T>, 'pages' | 'empty'> {
  title: string;
  /** Stays above the queue, such as its tabs. */
  header?: ReactNode;
  /** A row's words. The row is one button, so they hold no control. */
  renderSummary: (row: T) => ReactNode;
  /** The evidence and the buttons. It starts afresh for each row. */
  renderCase: (row: T) => ReactNode;
}

/** An operator's screen: a queue beside its evidence, or on a phone, one and then the other. */
export function DecisionQueue<T extends { id: string }>({
  title,
  header,
  renderSummary,
  renderCase,
  ...list
}: Props<T>) {
  const isWide = useIsWide();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const rows = list.pages.data ?? [];
  const shown = rows.find(({ id }) => id === chosenId) ?? (isWide ? rows[0] : undefined);
  const coversQueue = shown !== undefined && !isWide;
  const backToQueue = () => setChosenId(null);
  useLeaveGuard(coversQueue, backToQueue);

  const renderRow = (row: T) => (
    <Touchable
      aria-current={row === shown}
      onPress={() => setChosenId(row.id)}
      style={[styles.row, row === shown && styles.shownRow]}
    >
      <View style={styles.summary}>{renderSummary(row)}</View>
      <ChevronRight size={18} color={colors.strongLine} />
    </Touchable>
  );

  return (
    <Screen title={title} scroll={false} onBack={coversQueue ? backToQueue : undefined}>
      {header && !coversQueue ? <View style={styles.header}>{header}</View> : null}
      <View style={styles.panes}>
        {!coversQueue && (
          <View style={shown ? styles.queue : styles.pane}>
            <PagedList {...list} gap={space.sm} renderItem={renderRow} />
          </View>
        )}
        {shown && (
          <View key={shown.id} style={styles.pane}>
            <Scroller contentContainerStyle={styles.evidence}>{renderCase(shown)}</Scroller>
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.lg },
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  queue: { width: '38%' },
  summary: { flex: 1, gap: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  shownRow: { borderColor: colors.text },
  evidence: { gap: space.xl, paddingHorizontal: space.gutter, paddingBottom: space.xxl },
});
