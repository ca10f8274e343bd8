import { idOf } from '../collections';
import type { Order } from '../orders/documents';
import { after, DAY } from '../time';

export const REPORT_SUBJECTS = ['item', 'review', 'seller'] as const;
export type ReportSubject = (typeof REPORT_SUBJECTS)[number];

export const REPORT_REASONS = [
  'counterfeit',
  'misleading',
  'stolen_photos',
  'off_platform',
  'impersonation',
  'abusive',
  'personal_details',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** The reasons that the report form offers for each subject. */
export const REASONS_FOR: Record<ReportSubject, ReportReason[]> = {
  item: ['counterfeit', 'misleading', 'stolen_photos', 'off_platform', 'other'],
  review: ['abusive', 'personal_details', 'misleading', 'other'],
  seller: ['counterfeit', 'off_platform', 'impersonation', 'abusive', 'other'],
};

export const REPORT_OUTCOMES = ['dismiss', 'hide', 'remove_answer', 'suspend'] as const;
export type ReportOutcome = (typeof REPORT_OUTCOMES)[number];

/** One member's word about one subject. Only they and the operator can read it. */
export interface Report {
  id: string;
  caseId: string;
  reporterId: string;
  reason: ReportReason;
  note: string;
  photoKeys: string[];
  /** Set when the reporter bought the piece and calls it fake. */
  orderId: string | null;
  createdAt: Date;
}

/** All the reports about one subject, as one entry in the operator's queue. */
export interface ReportCase {
  id: string;
  subject: ReportSubject;
  subjectId: string;
  sellerId: string;
  /** The subject as it was when the case opened, so that an edit erases no evidence. */
  exhibit: { title: string; text: string; photoKeys: string[] };
  /** Who has a stake in it, and so may not judge it. */
  partyIds: string[];
  /** The order whose buyer calls the piece fake. */
  orderId: string | null;
  reportCount: number;
  reasons: ReportReason[];
  state: 'open' | 'closed';
  /** The last decision. A new report opens the case again and keeps it. */
  decision: { outcome: ReportOutcome; reason: string; decidedAt: Date } | null;
  openedAt: Date;
}

/** What the operator can do about each subject. */
export const OUTCOMES_FOR: Record<ReportSubject, ReportOutcome[]> = {
  item: ['dismiss', 'hide', 'suspend'],
  review: ['dismiss', 'hide', 'remove_answer'],
  seller: ['dismiss', 'suspend'],
};

export const FAKE_REPORT_DAYS = 30;

/** Until when the buyer of a confirmed purchase can report it as fake. Null for any other order. */
export const fakeReportEndsAt = ({ kind, confirmedAt }: Order): Date | null =>
  kind === 'purchase' && confirmedAt ? after(confirmedAt, FAKE_REPORT_DAYS * DAY) : null;

export const fakeReportId = (order: Pick<Order, 'id' | 'buyerId'>): string =>
  idOf(order.buyerId, 'order', order.id);
