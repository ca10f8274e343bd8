import type { RefusalCode } from '../calls/refusals';
import { normalizeNumericInput } from '../fields';

export const PLATFORM_IDS = ['instagram', 'youtube', 'tiktok', 'x', 'naver_blog'] as const;
export type PlatformId = (typeof PLATFORM_IDS)[number];

export interface SocialProfile {
  platform: PlatformId;
  /** In lower case, with no `@`. */
  handle: string;
}

interface Platform {
  hosts: string[];
  /** What comes before the handle in a profile's path. */
  prefix: '' | '@';
  handle: RegExp;
  /** First steps of a path that are the site's own, not someone's handle. */
  reserved?: string[];
}

const PLATFORMS: Record<PlatformId, Platform> = {
  instagram: {
    hosts: ['instagram.com'],
    prefix: '',
    handle: /^\w[\w.]{0,29}$/,
    reserved: ['p', 'reel', 'reels', 'stories', 'explore', 'accounts', 'share', 'tv'],
  },
  youtube: { hosts: ['youtube.com'], prefix: '@', handle: /^[\w가-힣][\w가-힣.·-]{0,29}$/ },
  tiktok: { hosts: ['tiktok.com'], prefix: '@', handle: /^[\w.]{1,23}\w$/ },
  x: {
    hosts: ['x.com', 'twitter.com'],
    prefix: '',
    handle: /^\w{1,15}$/,
    reserved: ['i', 'home', 'search', 'explore', 'intent'],
  },
  naver_blog: { hosts: ['blog.naver.com'], prefix: '', handle: /^[\w-]{3,20}$/ },
};

export function profileUrl({ platform, handle }: SocialProfile): string {
  const { hosts, prefix } = PLATFORMS[platform];
  return `https://${hosts[0]}/${prefix}${encodeURIComponent(handle)}`;
}

export const claimedProfile = (claim: {
  platform: PlatformId;
  socialHandle: string;
}): SocialProfile => ({
  platform: claim.platform,
  handle: claim.socialHandle,
});

export const bareHandle = (typed: string): string =>
  typed.normalize('NFKC').trim().toLowerCase().replace(/^@ ?/, '');

const LINK = /^(?:https?:\/\/)?(?:www\.|m\.|mobile\.)?([^/\s]+)\/([^/?#\s]*)\S*$/;

function decoded(step: string): string {
  try {
    return decodeURIComponent(step);
  } catch {
    return step;
  }
}

function readLink(link: string): SocialProfile | RefusalCode {
  const [, host = '', firstStep = ''] = LINK.exec(link) ?? [];
  const platform = PLATFORM_IDS.find((id) => PLATFORMS[id].hosts.includes(host));
  if (!platform) return 'unknown_platform';

  const { prefix, handle: form, reserved } = PLATFORMS[platform];
  const step = decoded(firstStep);
  const handle = bareHandle(step);
  const isProfile = step.startsWith(prefix) && form.test(handle) && !reserved?.includes(handle);
  return isProfile ? { platform, handle } : 'not_a_profile_link';
}

/**
 * Reads `name`, `@name` or a pasted profile link, which names its own platform. If `chosenPlatform`
 * is null, a handle gets the first platform whose format it matches.
 */
export function readProfile(
  typed: string,
  chosenPlatform: PlatformId | null,
): SocialProfile | RefusalCode {
  const handle = bareHandle(typed);
  if (handle.includes('/')) return readLink(handle);
  const candidates = chosenPlatform ? [chosenPlatform] : PLATFORM_IDS;
  const platform = candidates.find((id) => PLATFORMS[id].handle.test(handle));
  return platform ? { platform, handle } : 'invalid_handle';
}

const UNITS: Record<string, number> = { 천: 1_000, k: 1_000, 만: 10_000, m: 1_000_000 };
const WHOLE_COUNT = /^(\d+|\d{1,3}(?:,\d{3})+) ?명?$/;
const ROUNDED_COUNT = /^(\d+(?:\.\d{1,2})?) ?([천k만m]) ?명?$/;

/** A follower count as profiles print it: `12,000`, `1.2만`, `12K`. Null where it is ambiguous. */
export function parseFollowers(typed: string | number): number | null {
  const text = normalizeNumericInput(typed).toLowerCase();
  const [, figure, unit = ''] = WHOLE_COUNT.exec(text) ?? ROUNDED_COUNT.exec(text) ?? [];
  return figure ? Math.round(Number(figure.replaceAll(',', '')) * (UNITS[unit] ?? 1)) : null;
}
