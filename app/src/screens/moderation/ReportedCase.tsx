import { OUTCOMES_FOR, type ReportCase, type ReportOutcome } from '@danchu/domain';
import { call, refresh, usePages, useRead } from '../../api';
import { reportsIn, reviewById } from '../../api/queries/trust';
import { Card } from '../../components/Card';
import { SellerCard } from '../../components/sellers/SellerCard';
import { StatusMessage } from '../../components/StatusMessage';
import { ReviewRow } from '../../components/trust/ReviewRow';
import { useFormat, useText } from '../../i18n';
import { moderationText } from '../../i18n/text/moderation';
import { DecisionButton, Decisions } from './Decisions';
import { EvidenceList } from './EvidenceList';
import { Exhibit } from './Exhibit';
import { ReportCard } from './ReportCard';

export function ReportedCase({ reportCase }: { reportCase: ReportCase }) {
  const t = useText(moderationText);
  const format = useFormat();
  const { id: caseId, subject, subjectId, sellerId, partyIds, decision } = reportCase;
  const reports = usePages(reportsIn(caseId), { live: true });
  const review = useRead(subject === 'review' ? reviewById(subjectId) : null).data;

  const outcomes = OUTCOMES_FOR[subject].filter(
    (outcome) => outcome !== 'remove_answer' || review?.answer?.text,
  );
  const hiding = subject === 'review' ? 'hide.review' : 'hide.item';
  const wordsFor = (outcome: ReportOutcome) => (outcome === 'hide' ? hiding : outcome);

  async function decide(outcome: ReportOutcome, reason: string) {
    await call('admin', 'decideReport', { caseId, outcome, reason });
    void refresh('items', 'reviews');
  }

  return (
    <>
      {review ? (
        <Card rows>
          <ReviewRow review={review} />
        </Card>
      ) : (
        <Exhibit reportCase={reportCase} />
      )}
      {decision && (
        <StatusMessage
          title={t('earlierDecision', {
            date: format.date(decision.decidedAt),
            outcome: t(`outcome.${wordsFor(decision.outcome)}`),
          })}
          message={decision.reason}
        />
      )}
      <SellerCard sellerId={sellerId} live />
      <EvidenceList
        title={t('said')}
        pages={reports}
        renderRow={(report) => <ReportCard report={report} />}
      />
      <Decisions partyIds={partyIds}>
        {outcomes.map((outcome) => (
          <DecisionButton
            key={outcome}
            label={t(`outcome.${wordsFor(outcome)}`)}
            result={t(`result.${wordsFor(outcome)}`)}
            variant={outcome === 'suspend' ? 'danger' : 'secondary'}
            needsReason={outcome !== 'dismiss'}
            onDecide={(reason) => decide(outcome, reason)}
          />
        ))}
      </Decisions>
    </>
  );
}
