import { MINUTE } from '@danchu/domain';
import { useNow } from '../../api';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n';

/** A queue row's last line: a fact, then how long it has waited. */
export function Age({ since, after }: { since: Date; after?: string }) {
  const age = useFormat().timeAgo(since, useNow(MINUTE));
  return (
    <Text variant="caption" tone="muted">
      {after ? `${after} · ${age}` : age}
    </Text>
  );
}
