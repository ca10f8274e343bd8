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
    load: async () => (await import('./VerificationScreen')).VerificationScreen,
  },
  SellerRecord: {
    path: 'record',
    access: 'member',
    load: async () => (await import('./SellerRecordScreen')).SellerRecordScreen,
  },
  WriteReview: {
    path: 'orders/:orderId/review',
    access: 'member',
    load: async () => (await import('./WriteReviewScreen')).WriteReviewScreen,
  },
  ReportFake: {
    path: 'orders/:orderId/fake',
    access: 'member',
    load: async () => (await import('./ReportFakeScreen')).ReportFakeScreen,
  },
  Blocked: {
    path: 'settings/blocked',
    access: 'member',
    load: async () => (await import('./BlockedScreen')).BlockedScreen,
  },
};
