import { SHELVES } from './answerCache';

/** AsyncStorage's default database size on Android. Once it is full, every write fails. */
const DATABASE_BYTES = 6 * 1024 * 1024;
/** For drafts, the Auth session and the keys. */
const RESERVED_BYTES = 512 * 1024;
const UTF8_BYTES_PER_HANGUL_SYLLABLE = 3;

test('a cache full of Hangul leaves room in Android’s AsyncStorage', () => {
  const cacheLength = Object.values(SHELVES).reduce((sum, { maxLength }) => sum + maxLength, 0);
  expect(cacheLength * UTF8_BYTES_PER_HANGUL_SYLLABLE).toBeLessThan(
    DATABASE_BYTES - RESERVED_BYTES,
  );
});
