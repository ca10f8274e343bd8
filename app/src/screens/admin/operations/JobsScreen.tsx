import { FAILURES_BEFORE_ALERT, type Job } from '@danchu/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { call, fetchOnce, useAction, useOnline, usePages, useRead } from '../../../api';
import { failingJobs, jobById, paymentById } from '../../../api/queries/admin';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { showError, showToast } from '../../../components/toast';
import { useFormat, useText } from '../../../i18n';
import { adminText } from '../../../i18n/text/admin';
import { adminOperationText } from '../../../i18n/text/adminOperations';
import { useGo } from '../../../shell/go';
import { space } from '../../../theme';
import { subjectOf, taskOf } from './jobKinds';

export function JobsScreen() {
  const t = useText(adminOperationText);
  const jobs = usePages(failingJobs, { live: true });
  return (
    <Screen title={useText(adminText)('jobs')} width="form" scroll={false}>
      <PagedList
        pages={jobs}
        header={
          jobs.data?.[0] && (
            <Text tone="soft">{t('jobsAbout', { count: FAILURES_BEFORE_ALERT })}</Text>
          )
        }
        renderItem={(job) => <JobCard key={job.id} job={job} />}
        empty={<EmptyState icon={CircleCheck} title={t('noJobs')} body={t('noJobsBody')} />}
      />
    </Screen>
  );
}

function useOrderId(job: Job): string | undefined {
  const { orderId, paymentId } = subjectOf(job);
  const payment = useRead(paymentId ? paymentById(paymentId) : null);
  return orderId ?? payment.data?.orderId;
}

function JobCard({ job }: { job: Job }) {
  const t = useText(adminOperationText);
  const format = useFormat();
  const go = useGo();
  const isOnline = useOnline();
  const orderId = useOrderId(job);
  const [showsDetails, setShowsDetails] = useState(false);
  const retry = useAction(
    async () => {
      await call('admin', 'retryJob', { jobId: job.id });
      const stillFails = (await fetchOnce(jobById(job.id)))?.failures;
      showToast(stillFails ? { message: t('failedAgain'), tone: 'danger' } : t('retried'));
    },
    { onError: showError },
  );

  return (
    <Card role="group" aria-label={t(`job.${taskOf(job)}`)}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text variant="strong">{t(`job.${taskOf(job)}`)}</Text>
          <Text variant="caption" tone="muted">
            {job.runAt && !job.running
              ? t('nextTry', { time: format.dateTime(job.runAt) })
              : t('runningNow')}
          </Text>
        </View>
        <Tag label={t('failures', { count: job.failures })} tone="danger" />
      </View>
      <View style={styles.buttons}>
        <Button
          small
          variant="dark"
          label={t('retry')}
          busy={retry.isPending || job.running}
          disabled={!isOnline}
          onPress={retry.run}
        />
        {orderId ? (
          <Button
            small
            variant="secondary"
            label={t('openOrder')}
            onPress={() => go.to('Order', { orderId })}
          />
        ) : null}
        <Button
          small
          variant="quiet"
          label={t('details')}
          aria-expanded={showsDetails}
          onPress={() => setShowsDetails(!showsDetails)}
        />
      </View>
      {showsDetails && (
        <Card inset>
          <Text variant="caption" tone="soft" selectable>
            {[job.lastError, job.id].filter(Boolean).join('\n')}
          </Text>
        </Card>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
