import type { DemoPiece } from '../pieces';

export const PAST_MARKET_PIECES: DemoPiece[] = [
  {
    id: 'mardi-tee',
    title: '마르디 메크르디 플라워 반팔 아이보리',
    facts: ['designer', 'Mardi Mercredi', 'FREE', 'good', 19_000],
    look: ['tee', 'floral', '#f3ecdc', '#e0a23a'],
    sale: {
      buyer: 'soyul',
      daysAgo: 9,
      state: 'confirmed',
      review: [
        5,
        '8시 땡 하자마자 성공! 향기까지 좋아요.',
        '와 주셔서 고마워요. 예쁘게 입어 주세요!',
      ],
    },
  },
  {
    id: 'depound-tote',
    title: '드파운드 캔버스 토트백 내추럴',
    facts: ['designer', 'Depound', 'FREE', 'good', 24_000],
    look: ['tote', 'plain', '#e6dbc3', '#7a5a3a'],
    sale: { buyer: 'buyer', daysAgo: 9, state: 'confirmed' },
  },
  {
    id: 'polo-shirt',
    title: '폴로 스트라이프 셔츠 핑크 4',
    facts: ['vintage', 'Polo Ralph Lauren', 'S', 'good', 42_000],
    look: ['shirt', 'stripe', '#f6eeee', '#d98a98'],
    sale: {
      buyer: 'yerin',
      daysAgo: 9,
      state: 'confirmed',
      review: [5, '영상에서 본 그대로예요. 다음 마켓도 기다릴게요.'],
    },
  },
  {
    id: 'lookast-coat',
    title: '룩캐스트 핸드메이드 코트 버터',
    facts: ['designer', 'Lookast', 'S', 'good', 95_000],
    look: ['coat', 'plain', '#e6d3a0'],
    sale: {
      buyer: 'chaewon',
      daysAgo: 9,
      state: 'confirmed',
      review: [4, '색이 화면보다 조금 진하지만 마음에 들어요.'],
    },
  },
  {
    id: 'letter-cardigan',
    title: '레터프롬문 케이블 가디건 민트',
    facts: ['designer', 'Letter from Moon', 'FREE', 'good', 32_000],
    look: ['cardigan', 'cable', '#b5d2c0'],
    sale: {
      buyer: 'bomi',
      daysAgo: 9,
      state: 'confirmed',
      review: [5, '실측이 정확해서 딱 맞아요. 포장도 꼼꼼했어요.'],
    },
  },
  {
    id: 'emis-cap',
    title: '이미스 코듀로이 볼캡 핑크',
    facts: ['designer', 'Emis', 'FREE', 'good', 15_000],
    look: ['cap', 'corduroy', '#dba5a8'],
    description: '안쪽 밴드까지 세탁했어요. 챙 모양 그대로입니다.',
  },
];
