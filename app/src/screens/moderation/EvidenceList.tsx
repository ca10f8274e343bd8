import { Fragment, type ReactNode } from 'react';
import type { Pages, Row } from '../../api';
import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { ReadView } from '../../components/ReadView';
import { Section } from '../../components/Section';
import { useText } from '../../i18n';
import { moderationText } from '../../i18n/text/moderation';

interface Props<T> {
  title: string;
  pages: Pages<T>;
  empty?: ReactNode;
  renderRow: (row: T) => ReactNode;
}

/** A list within a case. It grows only when asked, so that the buttons below stay in reach. */
export function EvidenceList<T extends Row>({ title, pages, empty, renderRow }: Props<T>) {
  const t = useText(moderationText);
  return (
    <Section title={title}>
      <ReadView read={pages} empty={empty}>
        {(rows) => rows.map((row) => <Fragment key={row.id}>{renderRow(row)}</Fragment>)}
      </ReadView>
      <ErrorMessage error={pages.moreError} />
      {pages.hasMore && (
        <Button
          label={t('showMore')}
          variant="quiet"
          small
          busy={pages.isLoadingMore}
          onPress={pages.loadMore}
        />
      )}
    </Section>
  );
}
