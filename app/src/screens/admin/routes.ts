import type { Routes } from '../../shell/route';

type Screens = typeof import('../../shell/deferredCode');

const forOperator = <Name extends keyof Screens>(path: string, name: Name) => ({
  path,
  access: 'operator' as const,
  load: async (): Promise<Screens[Name]> => (await import('../../shell/deferredCode'))[name],
});

export const adminRoutes: Routes<{
  Admin: undefined;
  AdminPromotions: undefined;
  AdminPromotionForm: { promotionId?: string };
  AdminDraws: undefined;
  AdminDraw: { drawId: string };
  AdminDrawForm: { drawId?: string };
  AdminPrizes: undefined;
  AdminHolidays: undefined;
  AdminHolidayImport: undefined;
  AdminJobs: undefined;
  AdminLog: undefined;
  AdminReconciliations: undefined;
  AdminReconciliation: { day: string };
}> = {
  Admin: forOperator('admin', 'AdminScreen'),
  AdminPromotions: forOperator('admin/promotions', 'PromotionsScreen'),
  AdminPromotionForm: forOperator('admin/promotion', 'PromotionFormScreen'),
  AdminDraws: forOperator('admin/draws', 'DrawsScreen'),
  AdminDraw: forOperator('admin/draws/:drawId', 'RunDrawScreen'),
  AdminDrawForm: forOperator('admin/draw', 'DrawFormScreen'),
  AdminPrizes: forOperator('admin/prizes', 'PrizesScreen'),
  AdminHolidays: forOperator('admin/holidays', 'HolidaysScreen'),
  AdminHolidayImport: forOperator('admin/holidays/import', 'HolidayImportScreen'),
  AdminJobs: forOperator('admin/jobs', 'JobsScreen'),
  AdminLog: forOperator('admin/log', 'LogScreen'),
  AdminReconciliations: forOperator('admin/reconciliation', 'ReconciliationsScreen'),
  AdminReconciliation: forOperator('admin/reconciliation/:day', 'DifferencesScreen'),
};
