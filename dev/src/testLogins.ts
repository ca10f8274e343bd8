export const TEST_LOGINS = {
  buyer: 'buyer@danchu.test',
  seller: 'seller@danchu.test',
  influencer: 'influencer@danchu.test',
  operator: 'operator@danchu.test',
};

export type TestLogin = keyof typeof TEST_LOGINS;
export const TEST_LOGIN_NAMES = Object.keys(TEST_LOGINS) as TestLogin[];
