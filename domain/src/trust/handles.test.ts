import { describe, expect, test } from 'vitest';
import { parseFollowers, profileUrl, readProfile } from './handles';

describe('a typed profile', () => {
  test.each([
    ['@Mina.Closet ', 'instagram', 'mina.closet'],
    ['＠ｍｉｎａ', 'instagram', 'mina'],
    ['https://www.instagram.com/mina.closet/?igsh=MWx0', 'instagram', 'mina.closet'],
    ['instagram.com/mina_', 'instagram', 'mina_'],
    ['https://m.youtube.com/@MinaTV/videos', 'youtube', 'minatv'],
    ['https://youtube.com/@%EB%AF%B8%EB%82%98%EC%98%B7%EC%9E%A5?si=1', 'youtube', '미나옷장'],
    ['https://www.tiktok.com/@mina.k?lang=ko', 'tiktok', 'mina.k'],
    ['https://twitter.com/mina', 'x', 'mina'],
    ['https://m.blog.naver.com/mina-k', 'naver_blog', 'mina-k'],
  ] as const)('%s is %s @%s, and so is the link made from it', (typed, platform, handle) => {
    expect(readProfile(typed, 'instagram')).toEqual({ platform, handle });
    expect(readProfile(profileUrl({ platform, handle }), 'x')).toEqual({ platform, handle });
  });

  test.each([
    ['https://www.instagram.com/p/C1abc/', 'not_a_profile_link'],
    ['https://www.youtube.com/watch?v=abc', 'not_a_profile_link'],
    ['https://youtube.com/@%E0%A4', 'not_a_profile_link'],
    ['https://instagram.com.example.com/mina', 'unknown_platform'],
    ['mina closet', 'invalid_handle'],
    ['..', 'invalid_handle'],
    ['javascript:alert(1)', 'invalid_handle'],
  ])('%s is refused as %s', (typed, code) => {
    expect(readProfile(typed, 'instagram')).toBe(code);
  });

  test.each([
    ['mina.k', 'instagram'],
    ['mina-k', 'youtube'],
    ['미나옷장', 'youtube'],
  ])('%s with no platform chosen is a handle on %s', (handle, platform) => {
    expect(readProfile(handle, null)).toEqual({ platform, handle });
  });
});

test.each([
  [12_000, 12_000],
  [' 12,000명', 12_000],
  ['1.2만', 12_000],
  ['12.3K', 12_300],
  ['12.000', null],
  ['', null],
  [-1, null],
  [1.5, null],
])('the follower count %j reads as %j', (typed, count) => {
  expect(parseFollowers(typed)).toBe(count);
});
