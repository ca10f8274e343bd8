export const marketNotices = {};
