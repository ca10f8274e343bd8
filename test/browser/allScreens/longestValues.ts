import {
  MAX_BIO_LENGTH,
  MAX_BRAND_LENGTH,
  MAX_MARKET_TITLE,
  MAX_REVIEW_LENGTH,
  MAX_SIZE_LENGTH,
  MAX_STORY_LENGTH,
  MAX_TITLE_LENGTH,
  MEASUREMENTS,
  NICKNAME_LENGTH,
} from '@danchu/domain';
import { ADDRESS } from '../../support/samples';

// Hangul and Latin capitals are the widest letters, and text without spaces is the hardest to wrap.
export const repeatToLength = (text: string, length: number) => text.padEnd(length, text).trim();

export const createNickname = (text: string) => repeatToLength(text, NICKNAME_LENGTH.max);

export const TITLE = repeatToLength('[새상품]메종마르지엘라아티저널오버핏 WOOL ', MAX_TITLE_LENGTH);
export const MARKET_TITLE = repeatToLength('겨울맞이옷장대방출', MAX_MARKET_TITLE);
export const EVENT_TITLE = repeatToLength('새해맞이감사이벤트 ', 60);
export const PARAGRAPH = repeatToLength('소매 끝에 옅은 사용감이 있어요. ', MAX_REVIEW_LENGTH);
export const BIO = repeatToLength('오래 입을 옷만 골라요. ', MAX_BIO_LENGTH);
export const HANDLE = repeatToLength('wardrobe', 30);

export const LONGEST_LISTING = {
  title: TITLE,
  description: PARAGRAPH,
  brand: repeatToLength('COMMEDESGARCONS', MAX_BRAND_LENGTH),
  size: repeatToLength('오버사이즈', MAX_SIZE_LENGTH),
  price: 50_000_000,
  shippingFee: 50_000,
  story: repeatToLength('첫 파리 출장 내내 입었어요. ', MAX_STORY_LENGTH),
  evidence: {
    boughtFrom: repeatToLength('신세계백화점강남점', 60),
    boughtYear: 2021,
    era: '1990s',
    measurements: Object.fromEntries(MEASUREMENTS.map((name) => [name, 299.75])),
  },
};

export const LONGEST_ADDRESS = {
  ...ADDRESS,
  recipient: repeatToLength('남궁하늘', 30),
  line1: repeatToLength('제주특별자치도 서귀포시 ', 100),
  line2: repeatToLength('한라산푸른마을아파트', 100),
};

const USUAL_SIZE = repeatToLength('오버사이즈', 10);

export const LONGEST_WARDROBE = {
  styleTags: ['미니멀', '아카이브', '워크웨어', '프렌치', '빈티지'].map((tag) =>
    repeatToLength(tag, 16),
  ),
  heightCm: 188,
  usualSizes: { top: USUAL_SIZE, bottom: USUAL_SIZE, shoes: USUAL_SIZE },
};
