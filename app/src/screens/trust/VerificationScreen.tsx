import { useState } from 'react';
import { useRead } from '../../api';
import { applicationOf } from '../../api/queries/trust';
import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { useText } from '../../i18n';
import { verificationText } from '../../i18n/text/verification';
import { useMember } from '../../session';
import { ApplicationForm } from './ApplicationForm';
import { Approved } from './Approved';
import { AwaitingProof } from './AwaitingProof';

export function VerificationScreen() {
  const t = useText(verificationText);
  const read = useRead(applicationOf(useMember().user.id), { live: true });
  const [isChanging, setIsChanging] = useState(false);

  return (
    <Screen title={t('title')} width="form">
      <ReadView read={read}>
        {([application]) => {
          if (application?.state === 'approved') return <Approved application={application} />;
          if (application?.state === 'pending' && !isChanging) {
            return <AwaitingProof application={application} onChange={() => setIsChanging(true)} />;
          }
          return <ApplicationForm earlier={application} onDone={() => setIsChanging(false)} />;
        }}
      </ReadView>
    </Screen>
  );
}
