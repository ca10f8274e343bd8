import type { Routes } from '../../shell/route';

export const trustRoutes: Routes<{
  Verification: undefined;
  SellerRecord: undefined;
  WriteReview: { orderId: string };
  ReportFake: { orderId: string };
  Blocked: undefined;
}> = {
  Verification: {
    path: 'verification',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).VerificationScreen,
  },
  SellerRecord: {
    path: 'record',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).SellerRecordScreen,
  },
  WriteReview: {
    path: 'orders/:orderId/review',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).WriteReviewScreen,
  },
  ReportFake: {
    path: 'orders/:orderId/fake',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).ReportFakeScreen,
  },
  Blocked: {
    path: 'settings/blocked',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).BlockedScreen,
  },
};
