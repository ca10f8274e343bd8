export * from './businessDays';
export * from './durations';
export * from './seoul';
export * from './storedTimes';
