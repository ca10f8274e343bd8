import type { DemoPiece } from '../pieces';

/** Enough smooth sales to different buyers, over enough weeks, to earn the Trusted seller mark. */
export const EULJIRO_SALES: DemoPiece[] = [
  {
    id: 'lee-101j',
    title: '70s 리 101-J 데님 자켓',
    facts: ['vintage', 'Lee', '95', 'good', 175_000],
    look: ['denimJacket', 'denim', '#34517a'],
    sale: {
      buyer: 'haeun',
      daysAgo: 44,
      state: 'confirmed',
      review: [
        5,
        '실측이 정확해서 딱 맞아요. 냄새 없이 깨끗하게 왔습니다.',
        '잘 맞는다니 다행입니다. 오래 입어 주세요!',
      ],
    },
  },
  {
    id: 'harley-tee',
    title: '90s 할리데이비슨 싱글스티치 반팔',
    facts: ['vintage', 'Harley-Davidson', 'L', 'good', 72_000],
    look: ['tee', 'plain', '#34312f'],
    sale: {
      buyer: 'siwoo',
      daysAgo: 44,
      state: 'confirmed',
      review: [5, '사진보다 실물이 더 좋네요. 다음 날 바로 보내주셨어요.'],
    },
  },
  {
    id: 'woolrich-shirt',
    title: '울리치 버팔로체크 울 셔츠',
    facts: ['vintage', 'Woolrich', 'L', 'good', 59_000],
    look: ['shirt', 'check', '#31553f', '#1d1d1d'],
    sale: { buyer: 'jiho', daysAgo: 44, state: 'confirmed' },
  },
  {
    id: 'alpha-ma1',
    title: '알파 MA-1 항공점퍼 세이지 USA',
    facts: ['vintage', 'Alpha Industries', 'M', 'good', 138_000],
    look: ['bomber', 'plain', '#6d7558'],
    sale: {
      buyer: 'yuna',
      daysAgo: 44,
      state: 'confirmed',
      review: [
        4,
        '시보리 사용감은 생각보다 조금 있었지만 만족해요.',
        '다음에는 더 가까이서 찍어 둘게요. 감사합니다.',
      ],
    },
  },
  {
    id: 'aran-knit',
    title: '아일랜드 아란 피셔맨 니트 크림',
    facts: ['vintage', 'Aran Crafts', 'M', 'good', 83_000],
    look: ['knit', 'cable', '#e8dec6'],
    sale: {
      buyer: 'dohyun',
      daysAgo: 30,
      state: 'confirmed',
      review: [5, '포장이 정말 꼼꼼해요. 겨울 내내 입을 것 같아요.'],
    },
  },
  {
    id: 'wrangler-jeans',
    title: '랭글러 13MWZ 데님 32',
    facts: ['vintage', 'Wrangler', '32', 'good', 48_000],
    look: ['jeans', 'denim', '#3d5c88'],
    sale: { buyer: 'sua', daysAgo: 30, state: 'confirmed' },
  },
  {
    id: 'lacoste-cardigan',
    title: '80s 아이조드 라코스테 가디건 옐로우',
    facts: ['vintage', 'Lacoste', 'M', 'good', 76_000],
    look: ['cardigan', 'plain', '#e0b84f'],
    sale: {
      buyer: 'buyer',
      daysAgo: 30,
      state: 'confirmed',
      review: [5, '찾던 색이에요. 흠까지 미리 알려주셔서 믿고 샀습니다.'],
    },
  },
  {
    id: 'carhartt-cap',
    title: '칼하트 코듀로이 볼캡 브라운',
    facts: ['vintage', 'Carhartt', 'FREE', 'good', 32_000],
    look: ['cap', 'corduroy', '#8a5a32'],
    sale: { buyer: 'eunwoo', daysAgo: 30, state: 'confirmed' },
  },
  {
    id: 'harris-blazer',
    title: '해리스트위드 헤링본 자켓 100',
    facts: ['vintage', 'Harris Tweed', '100', 'good', 119_000],
    look: ['blazer', 'tweed', '#74675a'],
    sale: {
      buyer: 'chaewon',
      daysAgo: 16,
      state: 'confirmed',
      review: [5, '아버지 선물로 샀는데 너무 좋아하세요.'],
    },
  },
  {
    id: 'bass-loafers',
    title: '바스 위준 페니로퍼 버건디 270',
    facts: ['vintage', 'G.H. Bass', '270', 'good', 64_000],
    look: ['loafers', 'leather', '#5e2429'],
    sale: {
      buyer: 'taeyang',
      daysAgo: 16,
      state: 'confirmed',
      review: [5, '설명 그대로입니다. 배송도 빨라요.'],
    },
  },
  {
    id: 'russell-hoodie',
    title: '러셀 90s 후드 버건디',
    facts: ['vintage', 'Russell Athletic', 'L', 'good', 45_000],
    look: ['hoodie', 'plain', '#6f2c36'],
    sale: { buyer: 'soyul', daysAgo: 16, state: 'confirmed' },
  },
  {
    id: 'barbour-bedale',
    title: '바버 비데일 왁스자켓 세이지 C38',
    facts: ['vintage', 'Barbour', '100', 'good', 165_000],
    look: ['coat', 'plain', '#4b5139'],
    sale: { buyer: 'buyer', daysAgo: 4, state: 'delivered' },
  },
];
