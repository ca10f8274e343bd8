import type { DemoPiece } from '../pieces';

/** The market lists these in reverse, so the last ones fill its first row. */
export const LIVE_MARKET_PIECES: DemoPiece[] = [
  {
    id: 'numbering-necklace',
    title: '넘버링 골드 펜던트 목걸이',
    facts: ['designer', 'Numbering', 'FREE', 'like_new', 66_000],
    look: ['necklace', 'plain', '#cfa44a'],
    sale: { buyer: 'narae', daysAgo: 0.02, state: 'paid' },
  },
  {
    id: 'rolarola-knit',
    title: '로라로라 케이블 니트 라벤더',
    facts: ['designer', 'Rolarola', 'FREE', 'good', 27_000],
    look: ['knit', 'cable', '#b9a8d3'],
    description: '보풀 정리해 두었어요. 살짝 크롭 기장입니다.',
  },
  {
    id: 'kijun-tee',
    title: '기준 스트라이프 티셔츠 그린',
    facts: ['designer', 'Kijun', 'S', 'good', 29_000],
    look: ['tee', 'stripe', '#f1ecdd', '#3d7a55'],
    sale: { buyer: 'haeun', daysAgo: 0.02, state: 'paid' },
  },
  {
    id: 'eenk-tweed',
    title: '잉크 트위드 크롭 자켓 핑크',
    facts: ['designer', 'EENK', 'S', 'like_new', 145_000],
    look: ['blazer', 'tweed', '#e2b4b6', '#fbf4ea'],
    description: '행사 때 한 번 입었어요. 올 풀림 없습니다.',
  },
  {
    id: 'rockfish-loafers',
    title: '락피쉬웨더웨어 로퍼 크림 235',
    facts: ['designer', 'Rockfish', '235', 'good', 35_000],
    look: ['loafers', 'leather', '#e4d8bf'],
    description: '실내 촬영에서만 신었어요.',
    sale: { buyer: 'eunwoo', daysAgo: 0, state: 'pending_payment' },
  },
  {
    id: 'coach-bag',
    title: '90s 올드코치 코트백 탄',
    facts: ['vintage', 'Coach', 'FREE', 'good', 115_000],
    look: ['handbag', 'leather', '#a8672f'],
    description: '가죽 영양제 발라 두었어요. 턴락 잘 잠깁니다.',
    evidence: { era: '1990s' },
  },
  {
    id: 'ganni-dress',
    title: '가니 체크 시어서커 원피스 36',
    facts: ['overseas', 'Ganni', '55', 'good', 98_000],
    look: ['dress', 'check', '#7fa0c8', '#f6f1e6'],
    description: '구김이 안 가서 여행 갈 때 좋아요.',
    evidence: { purchaseCountry: '덴마크' },
  },
  {
    id: 'openyy-skirt',
    title: '오픈와이와이 체크 플리츠 스커트',
    facts: ['designer', 'Open YY', 'S', 'good', 48_000],
    look: ['skirt', 'check', '#6f3a36', '#e2d2b0'],
    sale: { buyer: 'haeun', daysAgo: 0.02, state: 'paid' },
  },
  {
    id: 'dunst-biker',
    title: '던스트 레더 라이더 자켓 브라운 S',
    facts: ['designer', 'Dunst', 'S', 'like_new', 89_000],
    look: ['biker', 'leather', '#5d3a28'],
    description: '가볍고 부드러워서 니트 위에도 편해요. 까짐 없습니다.',
    story: '가을 룩북 첫 장면에 입은 자켓이에요.',
  },
];
