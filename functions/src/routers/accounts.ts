import type { accountActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';
import { deleteAccount } from '../services/accounts/deletion';
import { changeAvatar, changeNickname, createProfile } from '../services/accounts/profiles';
import { requestCode, verifyCode } from '../services/accounts/signInCodes';

export const accountRoutes: Routes<'account', keyof typeof accountActions> = {
  serverTime: async ({ clock }) => ({ readAt: clock.now() }),
  requestCode,
  verifyCode,
  createProfile,
  changeNickname,
  changeAvatar,
  deleteAccount,
};
