import type { Routes } from '../../shell/route';

export const signInRoutes: Routes<{
  SignIn: undefined;
}> = {
  SignIn: {
    path: 'sign-in',
    access: 'anyone',
    load: async () => (await import('../../shell/deferredCode')).SignInScreen,
  },
};
