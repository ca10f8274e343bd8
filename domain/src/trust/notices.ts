export const trustNotices = {};
