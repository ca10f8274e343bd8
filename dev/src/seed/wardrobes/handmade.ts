import type { DemoPiece } from '../pieces';

export const NEEDLE_PIECES: DemoPiece[] = [
  {
    id: 'hand-cardigan',
    title: '손뜨개 꽈배기 가디건 오트밀 (메리노울)',
    facts: ['handmade', 'Sil & Baneul', 'FREE', 'new', 168_000],
    look: ['cardigan', 'cable', '#d9c9ad'],
    description:
      '메리노울 실로 3주 동안 떴어요. 단추는 호두나무입니다.\n찬물에 손세탁하고 눕혀서 말려 주세요.',
    views: ['fabric'],
  },
  {
    id: 'hand-tote',
    title: '잔꽃 누빔 토트백 안주머니 있어요',
    facts: ['handmade', 'Sil & Baneul', 'FREE', 'new', 42_000],
    look: ['tote', 'floral', '#f0e4cd', '#c2593f'],
    description: '면 원단에 솜을 넣고 한 줄씩 누볐습니다. A4 파일과 텀블러가 들어가요.',
    views: ['fabric'],
  },
  {
    id: 'hand-muffler',
    title: '베틀로 짠 울 머플러 머스터드 체크',
    facts: ['handmade', 'Sil & Baneul', 'FREE', 'new', 78_000],
    look: ['scarf', 'check', '#cf9c35', '#f1e7d2'],
    description: '탁상 베틀로 직접 짰어요. 램스울이라 목에 닿아도 따갑지 않습니다.',
    views: ['fabric'],
  },
  {
    id: 'hand-necklace',
    title: '[실버925] 망치 자국 동전 목걸이',
    facts: ['handmade', 'Sil & Baneul', 'FREE', 'new', 56_000],
    look: ['necklace', 'plain', '#b9bcc0'],
    description: '은판을 두드려 만들어 무늬가 하나씩 달라요. 줄 길이 45cm, 광택천을 함께 드립니다.',
    views: [],
  },
  {
    id: 'hand-dress',
    title: '쪽 염색 린넨 원피스',
    facts: ['handmade', 'Sil & Baneul', 'FREE', 'new', 135_000],
    look: ['dress', 'plain', '#3f5f86'],
    description:
      '쪽물에 여섯 번 담가 색을 냈습니다. 처음 두세 번은 단독 세탁해 주세요. 55~77 편하게 맞아요.',
    views: ['fabric'],
  },
  {
    id: 'hand-bag',
    title: '베지터블 가죽 미니 숄더백 손바느질',
    facts: ['handmade', 'Sil & Baneul', 'FREE', 'new', 189_000],
    look: ['handbag', 'leather', '#b0703c'],
    description: '새들 스티치로 꿰맨 가방이에요. 쓸수록 색이 깊어집니다.',
    views: ['hardware'],
  },
  {
    id: 'hand-cap',
    title: '자투리 코듀로이로 만든 캠프캡',
    facts: ['handmade', 'Sil & Baneul', 'FREE', 'new', 34_000],
    look: ['cap', 'corduroy', '#55684a'],
    description: '옷을 만들고 남은 원단으로 만들었어요. 머리둘레 54~60cm까지 조절됩니다.',
    views: ['fabric'],
  },
  {
    id: 'hand-skirt',
    title: '체크 울 랩스커트 주문 제작 샘플',
    facts: ['handmade', 'Sil & Baneul', 'S', 'new', 64_000],
    look: ['skirt', 'check', '#5b4a63', '#d9c8a8'],
    sale: { buyer: 'buyer', daysAgo: 0.25, state: 'paid' },
  },
  {
    id: 'hand-knit',
    title: '손뜨개 모헤어 니트 살구색',
    facts: ['handmade', 'Sil & Baneul', 'FREE', 'new', 124_000],
    look: ['knit', 'cable', '#e9b08e'],
    sale: {
      buyer: 'narae',
      daysAgo: 12,
      state: 'confirmed',
      review: [5, '손편지까지 감동이에요. 정말 가볍고 따뜻해요.'],
    },
  },
];
