import {
  FAKE_REPORT_DAYS,
  fakeReportEndsAt,
  fakeReportId,
  idOf,
  Refusal,
  type Listing,
  type Purchase,
  type Report,
  type ReportCase,
  type ReportSubject,
} from '@danchu/domain';
import { requireOwnPhotos } from '../../core/caller';
import type { Handler } from '../../core/dispatch';
import { transact, type Tx } from '../../core/transaction';
import { releasePhotos } from '../photos/removal';
import { confirmedPurchaseOf } from './reviews';

type Facts = Pick<ReportCase, 'sellerId' | 'exhibit' | 'partyIds'>;
type Subject = Facts & Pick<ReportCase, 'subject' | 'subjectId'>;

const factsOfListing = (sellerId: string, { title, description, photoKeys }: Listing): Facts => ({
  sellerId,
  partyIds: [sellerId],
  exhibit: { title, text: description, photoKeys },
});

const readFacts: Record<ReportSubject, (tx: Tx, id: string) => Promise<Facts>> = {
  async item(tx, id) {
    const item = await tx.get('items', id);
    return factsOfListing(item.sellerId, item);
  },
  async review(tx, id) {
    const { sellerId, buyerId, itemTitle, text } = await tx.get('reviews', id);
    const partyIds = buyerId ? [sellerId, buyerId] : [sellerId];
    return { sellerId, partyIds, exhibit: { title: itemTitle, text, photoKeys: [] } };
  },
  async seller(tx, id) {
    const { nickname, bio, avatarKey } = await tx.get('users', id);
    const photoKeys = avatarKey ? [avatarKey] : [];
    return { sellerId: id, partyIds: [id], exhibit: { title: nickname, text: bio, photoKeys } };
  },
};

const union = <T>(some: T[] | undefined, more: T[]) => [...new Set([...(some ?? []), ...more])];

/** Adds a report to its subject's case, which opens, or opens again, if need be. A member counts once. */
async function file(
  tx: Tx,
  subject: Subject,
  report: Omit<Report, 'caseId' | 'createdAt'>,
  earlier?: Report,
) {
  const caseId = idOf(subject.subject, subject.subjectId);
  const known = await tx.find('reportCases', caseId);
  const open = known?.state === 'open' ? known : undefined;
  const isCounted = open && earlier && earlier.createdAt >= open.openedAt;
  const exhibit = open?.exhibit ?? subject.exhibit;

  if (known) releasePhotos(tx, known.exhibit.photoKeys, exhibit.photoKeys);
  tx.set('reports', report.id, { ...report, caseId, createdAt: tx.now });
  tx.set('reportCases', caseId, {
    ...subject,
    id: caseId,
    exhibit,
    partyIds: union(known?.partyIds, subject.partyIds),
    orderId: report.orderId ?? open?.orderId ?? null,
    reportCount: (open?.reportCount ?? 0) + (isCounted ? 0 : 1),
    reasons: union(open?.reasons, [report.reason]),
    state: 'open',
    decision: known?.decision ?? null,
    openedAt: open?.openedAt ?? tx.now,
  });
}

export const report: Handler<'wardrobes', 'report'> = (
  ctx,
  { id: reporterId },
  { subject, subjectId, reason, note },
) =>
  transact(ctx, async (tx) => {
    const id = idOf(reporterId, subject, subjectId);
    const earlier = await tx.find('reports', id);
    if (earlier?.reason === reason && earlier.note === note) return;

    const facts = await readFacts[subject](tx, subjectId);
    // A review has two authors, and either may report the other's part.
    if (subject !== 'review' && facts.sellerId === reporterId) {
      throw new Refusal('cannot_report_self');
    }
    const said = { id, reporterId, reason, note, photoKeys: [], orderId: null };
    await file(tx, { ...facts, subject, subjectId }, said, earlier);
  });

/** Files the buyer's counterfeit report on `order`, with the listing as it was bought. */
export function fileCounterfeitReport(
  tx: Tx,
  order: Purchase,
  { note, photoKeys }: Pick<Report, 'note' | 'photoKeys'>,
) {
  const { id: orderId, itemId, sellerId, buyerId, listing } = order;
  return file(
    tx,
    {
      ...factsOfListing(sellerId, listing),
      subject: 'item',
      subjectId: itemId,
      partyIds: [sellerId, buyerId],
    },
    {
      id: fakeReportId(order),
      orderId,
      reporterId: buyerId,
      reason: 'counterfeit',
      note,
      photoKeys,
    },
  );
}

/** The money has left escrow by now, so this only puts the seller before the operator. */
export const reportFake: Handler<'wardrobes', 'reportFake'> = (ctx, buyer, evidence) =>
  transact(ctx, async (tx) => {
    const order = await confirmedPurchaseOf(tx, buyer, evidence.orderId);
    requireOwnPhotos(buyer, evidence.photoKeys);
    const id = fakeReportId(order);
    if (await tx.find('reports', id)) return;
    const endsAt = fakeReportEndsAt(order);
    if (!endsAt || tx.now >= endsAt) {
      throw new Refusal('fake_report_too_late', { days: FAKE_REPORT_DAYS });
    }

    await fileCounterfeitReport(tx, order, evidence);
  });
