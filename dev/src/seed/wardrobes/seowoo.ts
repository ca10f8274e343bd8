import type { DemoPiece } from '../pieces';

export const SEOWOO_PIECES: DemoPiece[] = [
  {
    id: 'recto-blazer',
    title: '렉토 울 싱글 블레이저 차콜 S',
    facts: ['designer', 'Recto', 'S', 'like_new', 215_000],
    look: ['blazer', 'plain', '#48484c'],
    description: '어깨가 반듯하게 떨어지는 세미 오버핏이에요. 주머니 시침실도 그대로입니다.',
    story: '출근룩 영상에 가장 자주 나온 재킷이에요.',
  },
  {
    id: 'lowclassic-skirt',
    title: '로우클래식 플리츠 미디스커트 카키베이지',
    facts: ['designer', 'Low Classic', 'S', 'good', 72_000],
    look: ['skirt', 'plain', '#b0a283'],
    description: '주름 풀린 곳 없어요. 사계절 입기 좋은 두께입니다.',
  },
  {
    id: 'amomento-shirt',
    title: '아모멘토 스퀘어 포켓 셔츠 라이트블루',
    facts: ['designer', 'Amomento', 'FREE', 'like_new', 86_000],
    look: ['shirt', 'plain', '#bfd0e0'],
    description: '바스락거리는 고밀도 면이에요. 목 때 없이 깨끗합니다.',
  },
  {
    id: 'lemaire-bag',
    title: '르메르 소프트 레더 숄더백 다크초콜릿',
    facts: ['luxury', 'Lemaire', 'FREE', 'good', 840_000],
    look: ['handbag', 'leather', '#3e2b23'],
    description: '가죽이 부드럽게 길들었어요. 안감 오염 없습니다.',
    views: ['brand_label', 'hardware'],
    evidence: { boughtFrom: '르메르 한남', boughtYear: 2024 },
  },
  {
    id: 'nothingwritten-knit',
    title: '낫띵리튼 캐시미어 라운드 니트 아이보리',
    facts: ['designer', 'Nothing Written', 'FREE', 'good', 94_000],
    look: ['knit', 'plain', '#ece4d3'],
    description: '소매 안쪽 보풀은 정리해 두었어요.',
    sale: { buyer: 'buyer', daysAgo: 0, state: 'pending_payment' },
  },
];
