export const drawNotices = {};
