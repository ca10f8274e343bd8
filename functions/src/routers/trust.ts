import type { trustActions, trustAdminActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';
import { apply, decideApplication, revokeInfluencer } from '../services/trust/applications';
import { block, unblock } from '../services/trust/blocks';
import { decideReport } from '../services/trust/moderation';
import { report, reportFake } from '../services/trust/reports';
import { answerReview, writeReview } from '../services/trust/reviews';
import { decideSuspension } from '../services/trust/suspension';

export const trustRoutes: Routes<'wardrobes', keyof typeof trustActions> = {
  apply,
  writeReview,
  answerReview,
  report,
  reportFake,
  block,
  unblock,
};

export const trustAdminRoutes: Routes<'admin', keyof typeof trustAdminActions> = {
  decideApplication,
  revokeInfluencer,
  decideReport,
  decideSuspension,
};
