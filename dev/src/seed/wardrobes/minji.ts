import type { DemoPiece } from '../pieces';

export const MINJI_PIECES: DemoPiece[] = [
  {
    id: 'sinoon-dress',
    title: '시눈 플라워 퍼프 원피스 크림',
    facts: ['designer', 'Sinoon', 'S', 'like_new', 79_000],
    look: ['dress', 'floral', '#f1e6d0', '#c9605a'],
    description:
      '촬영 때 한 번 입었어요. 안감이 있어 비치지 않고, 165cm 기준 종아리 중간까지 와요.',
    story: '제주 브이로그에서 가장 많이 물어보신 그 원피스예요.',
  },
  {
    id: 'miumiu-cardigan',
    title: '미우미우 캐시미어 가디건 베이비핑크 38',
    facts: ['luxury', 'Miu Miu', '55', 'like_new', 690_000],
    look: ['cardigan', 'plain', '#e9bfc2'],
    description: '보풀 없이 깨끗하고 여분 단추 있어요. 드라이해서 보내드릴게요.',
    views: ['brand_label', 'receipt'],
    story: '구독자 10만이 된 날 저에게 준 선물이었어요.',
    evidence: { boughtFrom: '신세계 강남점', boughtYear: 2023 },
  },
  {
    id: 'margesherwood-bag',
    title: '마지셔우드 가죽 숄더백 체리레드',
    facts: ['designer', 'Marge Sherwood', 'FREE', 'good', 128_000],
    look: ['handbag', 'leather', '#9c2a2e'],
    description: '바닥에 옅은 생활 스크래치가 있어요. 더스트백 함께 드려요.',
    story: '무채색 옷만 입은 날엔 꼭 이 가방을 들었어요.',
  },
  {
    id: 'saintjames-tee',
    title: '세인트제임스 웨쌍 에크루/마린 T1',
    facts: ['overseas', 'Saint James', 'S', 'good', 45_000],
    look: ['tee', 'stripe', '#f0e9d8', '#27375f'],
    description: '도톰한 면이라 늘어남이 없어요. 파리 매장에서 샀습니다.',
    evidence: { purchaseCountry: '프랑스' },
  },
  {
    id: 'laura-skirt',
    title: '80s 로라애슐리 코듀로이 롱스커트',
    facts: ['vintage', 'Laura Ashley', '26', 'good', 62_000],
    look: ['skirt', 'corduroy', '#8f5536'],
    description: '허리 밴딩 없는 정사이즈예요. 골이 눌린 곳 없이 고릅니다.',
    story: '교토 골목 빈티지숍에서 한 시간 고민하고 데려왔어요.',
    evidence: { era: '1980s' },
  },
  {
    id: 'glowny-jeans',
    title: '글로니 로우라이즈 데님 중청 S',
    facts: ['designer', 'Glowny', 'S', 'like_new', 58_000],
    look: ['jeans', 'denim', '#5f82ab'],
    description: '기장 수선 안 했어요. 평소 25~26 입으시면 맞아요.',
  },
  {
    id: 'samba-og',
    title: '아디다스 삼바 OG 화이트 235',
    facts: ['overseas', 'Adidas', '235', 'good', 69_000],
    look: ['sneakers', 'leather', '#f1ede4', '#262626'],
    description: '일본에서 사서 한 계절 신었어요. 운동화 세탁 맡겼다가 찾아왔습니다.',
    evidence: { purchaseCountry: '일본' },
  },
];
