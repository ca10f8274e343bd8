import type { OperatorLogEntry } from '@danchu/domain';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { usePages } from '../../../api';
import { operatorLog } from '../../../api/queries/admin';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useFormat, useText } from '../../../i18n';
import { adminText } from '../../../i18n/text/admin';
import { adminLogText } from '../../../i18n/text/adminLog';
import { useGo } from '../../../shell/go';
import { useNickname } from '../useNickname';
import { useLogSubject } from './useLogSubject';

export function LogScreen() {
  const t = useText(adminLogText);
  return (
    <Screen title={useText(adminText)('log')} width="form" scroll={false}>
      <PagedList
        pages={usePages(operatorLog, { live: true })}
        divided
        renderItem={(entry) => <LogRow entry={entry} />}
        empty={<EmptyState icon={ScrollText} title={t('none')} body={t('noneBody')} />}
      />
    </Screen>
  );
}

/** The log outlives versions of the app, so it may name an action that this one has no words for. */
const isWorded = (key: string): key is keyof typeof adminLogText.phrases.ko =>
  key in adminLogText.phrases.ko;

function LogRow({ entry }: { entry: OperatorLogEntry }) {
  const t = useText(adminLogText);
  const format = useFormat();
  const go = useGo();
  const { action, fields, outcome, createdAt } = entry;
  const byline = `${useNickname(entry.operatorId)} · ${format.date(createdAt)} ${format.time(createdAt)}`;
  const { name, path } = useLogSubject(entry);

  const isReturn = fields.outcome === 'refund' && fields.returnFirst === 'true';
  const choice = isReturn ? 'choice.return' : `choice.${fields.outcome ?? fields.approve}`;
  const facts = [
    fields.day && format.date(fields.day),
    name,
    isWorded(choice) && t(choice),
    fields.reason,
    fields.active === 'false' && t('switchedOff'),
  ];

  return (
    <ListRow
      title={t(isWorded(action) ? action : 'otherAction')}
      caption={`${facts.filter(Boolean).join(' · ')}\n${byline}`.trim()}
      value={outcome === 'done' ? undefined : t(outcome)}
      onPress={path ? () => go.open(path) : undefined}
    />
  );
}
