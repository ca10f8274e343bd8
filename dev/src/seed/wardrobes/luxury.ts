import type { DemoPiece } from '../pieces';

export const CHEONGDAM_PIECES: DemoPiece[] = [
  {
    id: 'chanel-flap',
    title: '샤넬 클래식 플랩백 미디움 램스킨 블랙 금장',
    facts: ['luxury', 'Chanel', 'FREE', 'like_new', 8_900_000],
    look: ['handbag', 'quilted', '#1f1d1d'],
    description:
      '백화점에서 직접 구매해 다섯 번쯤 들었습니다. 모서리 까짐 없고 금장도 깨끗해요.\n박스, 더스트백, 영수증 함께 보내드립니다.',
    views: ['brand_label', 'hardware', 'receipt'],
    evidence: { boughtFrom: '갤러리아 명품관', boughtYear: 2021 },
  },
  {
    id: 'hermes-carre',
    title: '에르메스 까레 90 실크 스카프 오렌지',
    facts: ['luxury', 'Hermès', 'FREE', 'like_new', 390_000],
    look: ['scarf', 'floral', '#dd7a2e', '#f4e6c8'],
    description: '선물 받고 두 번 둘렀어요. 올 나감, 얼룩 없습니다. 오렌지 박스 포함이에요.',
    views: ['brand_label', 'care_label'],
  },
  {
    id: 'maxmara-coat',
    title: '막스마라 마누엘라 카멜 코트 IT38',
    facts: ['luxury', 'Max Mara', '55', 'good', 1_450_000],
    look: ['coat', 'plain', '#b58a56'],
    description:
      '카멜 100%입니다. 두 시즌 입고 매번 드라이해서 보관했어요. 벨트와 옷걸이 함께 드려요.',
    views: ['brand_label', 'care_label'],
    evidence: { boughtFrom: '신세계 강남점', boughtYear: 2022 },
  },
  {
    id: 'gucci-loafers',
    title: '구찌 조던 홀스빗 로퍼 브라운 37',
    facts: ['luxury', 'Gucci', '240', 'good', 480_000],
    look: ['loafers', 'leather', '#6a4128'],
    description: '사자마자 밑창을 보강했습니다. 발등에 자연스러운 주름이 있어요.',
    views: ['brand_label', 'hardware'],
  },
  {
    id: 'celine-tweed',
    title: '셀린느 샤쇠르 트위드 재킷 아이보리 36',
    facts: ['luxury', 'Celine', '55', 'like_new', 2_350_000],
    look: ['blazer', 'tweed', '#e6ddcb', '#2a2724'],
    description: '결혼식에 한 번 입었습니다. 여분 단추와 가먼트백 있어요.',
    views: ['brand_label', 'receipt'],
    evidence: { boughtFrom: '현대백화점 본점', boughtYear: 2023 },
  },
  {
    id: 'tiffany-pendant',
    title: '티파니 펜던트 목걸이 18K 옐로우골드',
    facts: ['luxury', 'Tiffany & Co.', 'FREE', 'like_new', 980_000],
    look: ['necklace', 'plain', '#d2a94c'],
    description: '매장에서 세척 받은 뒤 보관만 했어요. 파우치와 박스 있습니다.',
    views: ['receipt'],
  },
  {
    id: 'prada-tote',
    title: '프라다 리나일론 토트백 블랙',
    facts: ['luxury', 'Prada', 'FREE', 'good', 870_000],
    look: ['tote', 'plain', '#242426'],
    sale: {
      buyer: 'yerin',
      daysAgo: 16,
      state: 'confirmed',
      review: [5, '영수증까지 챙겨주셔서 안심했어요.'],
    },
  },
  {
    id: 'burberry-muffler',
    title: '버버리 캐시미어 체크 머플러',
    facts: ['luxury', 'Burberry', 'FREE', 'good', 230_000],
    look: ['scarf', 'check', '#c8a97a', '#2b2622'],
    sale: { buyer: 'buyer', daysAgo: 2, state: 'shipped' },
  },
];

/** A seller who joined this week and has sold nothing yet. */
export const YEONNAM_PIECES: DemoPiece[] = [
  {
    id: 'bottega-cassette',
    title: '보테가베네타 패디드 카세트백 그린',
    facts: ['luxury', 'Bottega Veneta', 'FREE', 'like_new', 1_800_000],
    look: ['handbag', 'quilted', '#2e7a4b'],
    description: '색이 예뻐서 샀는데 손이 잘 안 가서 내놓아요. 스크래치 없고 더스트백 있습니다.',
    views: ['brand_label', 'hardware', 'receipt'],
    evidence: { boughtFrom: '롯데백화점 본점', boughtYear: 2023 },
  },
  {
    id: 'margiela-replica',
    title: '메종마르지엘라 독일군 스니커즈 42',
    facts: ['luxury', 'Maison Margiela', '270', 'good', 320_000],
    look: ['sneakers', 'leather', '#ece7dc', '#b9b2a4'],
    description: '열 번 정도 신었어요. 뒤꿈치 마모 적고 박스 있습니다.',
  },
];
