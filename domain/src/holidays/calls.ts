export type HolidayRefusal = never;

export const holidayAdminActions = {};
