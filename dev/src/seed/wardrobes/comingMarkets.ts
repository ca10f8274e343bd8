import type { DemoPiece } from '../pieces';

export const COMING_MARKET_PIECES: DemoPiece[] = [
  {
    id: 'toteme-coat',
    title: '토템 시그니처 울 캐시미어 코트 블랙 34',
    facts: ['overseas', 'Toteme', '55', 'like_new', 690_000],
    look: ['coat', 'plain', '#262527'],
    description: '한 시즌 아껴 입었어요. 드라이 마쳤습니다.',
    story: '겨울마다 제 교복이 되어 준 코트예요.',
    evidence: { purchaseCountry: '스웨덴' },
  },
  {
    id: 'therow-tote',
    title: '더로우 파크 토트 미디움 아이보리',
    facts: ['luxury', 'The Row', 'FREE', 'good', 1_650_000],
    look: ['tote', 'leather', '#e7dfcf'],
    description: '손잡이에 옅은 사용감이 있어요. 더스트백 포함입니다.',
    views: ['brand_label', 'receipt'],
  },
  {
    id: 'le17-dress',
    title: '르917 울 롱 원피스 모카',
    facts: ['designer', 'Le 17 Septembre', 'S', 'like_new', 158_000],
    look: ['dress', 'plain', '#8a7060'],
    description: '170cm 기준 발목 위까지 와요.',
  },
  {
    id: 'auralee-knit',
    title: '오라리 베이비 캐시미어 니트 그레이 1',
    facts: ['overseas', 'Auralee', '1', 'good', 245_000],
    look: ['knit', 'plain', '#b3b1ad'],
    description: '도쿄 아오야마 매장에서 샀어요.',
    evidence: { purchaseCountry: '일본' },
  },
  {
    id: 'moia-jeans',
    title: '모이아 와이드 데님 에크루 S',
    facts: ['designer', 'Moia', 'S', 'good', 69_000],
    look: ['jeans', 'denim', '#ddd5c2'],
    description: '밑단 끌림 없이 깨끗해요.',
  },
];

/** For “Open a market in 60 seconds”. */
export const SURPRISE_MARKET_PIECES: DemoPiece[] = [
  {
    id: 'surprise-denim',
    title: '캘빈클라인 90s 데님 자켓 연청',
    facts: ['vintage', 'Calvin Klein', 'S', 'good', 49_000],
    look: ['denimJacket', 'denim', '#8ba9c9'],
    description: '봄마다 꺼내 입던 자켓이에요. 단추 모두 있습니다.',
  },
  {
    id: 'surprise-dress',
    title: '리포메이션 플라워 미디 원피스 네이비',
    facts: ['overseas', 'Reformation', 'S', 'like_new', 85_000],
    look: ['dress', 'floral', '#28365a', '#f0d9a8'],
    description: '친구 결혼식에 한 번 입었어요.',
  },
  {
    id: 'surprise-bag',
    title: '오소이 퀼팅 미니백 버터',
    facts: ['designer', 'Osoi', 'FREE', 'good', 92_000],
    look: ['handbag', 'quilted', '#e8d39a'],
    description: '휴대폰과 카드지갑, 립스틱이 들어가요.',
  },
  {
    id: 'surprise-cardigan',
    title: '던스트 케이블 가디건 스카이블루',
    facts: ['designer', 'Dunst', 'S', 'good', 38_000],
    look: ['cardigan', 'cable', '#a9c4dc'],
    description: '보풀 없이 깨끗합니다.',
  },
  {
    id: 'surprise-sneakers',
    title: '오니츠카타이거 멕시코66 옐로우 235',
    facts: ['overseas', 'Onitsuka Tiger', '235', 'good', 64_000],
    look: ['sneakers', 'leather', '#e3b93c', '#232323'],
    description: '도쿄에서 사서 다섯 번 신었어요.',
  },
  {
    id: 'surprise-scarf',
    title: '빈티지 겐조 실크 스카프',
    facts: ['vintage', 'Kenzo', 'FREE', 'good', 29_000],
    look: ['scarf', 'floral', '#a8323c', '#f3dfb8'],
    description: '가방 손잡이에 묶어도 예뻐요.',
  },
];
