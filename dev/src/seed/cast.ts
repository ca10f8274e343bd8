import type { Fields } from '@danchu/domain';
import type { Backdrop } from '../pictures';
import { TEST_LOGINS } from '../testLogins';

interface Person {
  nickname: string;
  /** On parcels and bank accounts. */
  name: string;
  email?: string;
  bio?: string;
  portrait?: number;
  joinedDaysAgo?: number;
}

const crowd = {
  haeun: { nickname: '하은', name: '김하은', portrait: 9 },
  siwoo: { nickname: '시우네', name: '이시우', portrait: 10 },
  jiho: { nickname: 'jiho_92', name: '박지호' },
  yuna: { nickname: '유나', name: '최유나', portrait: 11 },
  dohyun: { nickname: '망원동산책', name: '정도현' },
  sua: { nickname: '수아수아', name: '강수아' },
  eunwoo: { nickname: '은우', name: '조은우' },
  chaewon: { nickname: '라떼한잔', name: '윤채원' },
  taeyang: { nickname: '태양', name: '장태양' },
  soyul: { nickname: '소율이', name: '임소율' },
  yerin: { nickname: 'yerin.k', name: '권예린' },
  narae: { nickname: '나래', name: '한나래' },
  minseo: { nickname: '귤까먹는밤', name: '오민서' },
  jaewon: { nickname: '재원', name: '서재원' },
  bomi: { nickname: '보미', name: '신보미' },
  gunwoo: { nickname: '부산갈매기', name: '황건우' },
  dain: { nickname: '다인', name: '안다인' },
  hyejin: { nickname: '초록양말', name: '송혜진' },
  woojin: { nickname: 'woojin', name: '류우진' },
  serin: { nickname: '세린', name: '홍세린' },
};

const leads = {
  operator: { nickname: '다온', name: '정다온', email: TEST_LOGINS.operator },
  buyer: { nickname: '하늘색니트', name: '이하늘', email: TEST_LOGINS.buyer, portrait: 4 },
  seller: {
    nickname: '주말옷정리',
    name: '박정우',
    email: TEST_LOGINS.seller,
    portrait: 5,
    bio: '안 입는 옷을 주말마다 조금씩 올려요.',
  },
  minji: {
    nickname: '민지로그',
    name: '김민지',
    email: TEST_LOGINS.influencer,
    portrait: 0,
    bio: '매일 입은 옷을 기록해요. 아껴 입은 옷만 골라 내놓습니다.',
  },
  seowoo: {
    nickname: '서우무드',
    name: '한서우',
    portrait: 1,
    bio: '적게 사서 오래 입어요. 무채색과 좋은 소재를 좋아합니다.',
  },
  jun: {
    nickname: '준아카이브',
    name: '문준영',
    portrait: 3,
    bio: '90년대 디자이너 옷을 모으고 그 이야기를 영상으로 만듭니다.',
  },
  nari: {
    nickname: '나리의파리',
    name: '배나리',
    portrait: 2,
    bio: '파리와 서울을 오가며 살아요. 현지에서 산 가격 그대로 올립니다.',
  },
  euljiro: {
    nickname: '을지로빈티지',
    name: '고상현',
    portrait: 7,
    bio: '직접 고르고 세탁한 미국, 유럽 빈티지. 흠은 숨기지 않습니다.',
  },
  cheongdam: {
    nickname: '청담옷방',
    name: '유혜원',
    portrait: 6,
    bio: '직접 사서 쓰던 것만 올려요.',
  },
  needle: {
    nickname: '실과바늘',
    name: '노은실',
    portrait: 8,
    bio: '전주의 작은 작업실에서 하나씩 만듭니다.',
  },
  yeonnam: { nickname: '연남동곰', name: '남기웅', joinedDaysAgo: 3 },
  doyun: { nickname: '도윤핏', name: '차도윤', bio: '키 작은 남자의 코디를 올려요.' },
};

export type MemberId = keyof typeof crowd | keyof typeof leads;

/** Each key is also the member's uid, so links into the demo stay the same after a reset. */
export const CAST: Record<MemberId, Person> = { ...leads, ...crowd };
export const MEMBER_IDS = Object.keys(CAST) as MemberId[];
export const CROWD = Object.keys(crowd) as MemberId[];

export const INFLUENCER_IDS = ['minji', 'seowoo', 'nari', 'jun'] as const;
export type InfluencerId = (typeof INFLUENCER_IDS)[number];

interface Influencer {
  application: Fields<'wardrobes', 'apply'>;
  style: Fields<'wardrobes', 'editWardrobe'>;
  backdrop: Backdrop;
}

export const INFLUENCERS: Record<InfluencerId, Influencer> = {
  minji: {
    application: { socialHandle: 'minji.log.demo', followerClaim: 184_000 },
    style: {
      styleTags: ['데일리', '러블리', '빈티지'],
      heightCm: 165,
      usualSizes: { top: 'S', bottom: '26', shoes: '235' },
    },
    backdrop: 'blush',
  },
  seowoo: {
    application: { socialHandle: 'seowoo.mood.demo', followerClaim: 96_000 },
    style: {
      styleTags: ['미니멀', '출근룩'],
      heightCm: 170,
      usualSizes: { top: 'S', bottom: '27', shoes: '245' },
    },
    backdrop: 'sand',
  },
  nari: {
    application: { platform: 'tiktok', socialHandle: 'nari.paris.demo', followerClaim: 52_000 },
    style: {
      styleTags: ['프렌치', '해외 브랜드'],
      heightCm: 162,
      usualSizes: { top: '55', bottom: '26', shoes: '240' },
    },
    backdrop: 'butter',
  },
  jun: {
    application: { platform: 'youtube', socialHandle: 'jun.archive.demo', followerClaim: 71_000 },
    style: {
      styleTags: ['아카이브', '남성복', '데님'],
      heightCm: 178,
      usualSizes: { top: 'L', bottom: '32', shoes: '270' },
    },
    backdrop: 'mist',
  },
};
