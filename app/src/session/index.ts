export * from './session';
export { useMemberAction } from './useMemberAction';
