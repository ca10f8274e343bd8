export const wardrobeNotices = {};
