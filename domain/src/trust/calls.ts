export type TrustRefusal = never;

export const trustActions = {};

export const trustAdminActions = {};
