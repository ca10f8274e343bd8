import type { DemoPiece } from '../pieces';

export const EULJIRO_PIECES: DemoPiece[] = [
  {
    id: 'levis-trucker',
    title: '90s 리바이스 70506 데님 트러커 자켓 USA',
    facts: ['vintage', "Levi's", '100', 'good', 148_000],
    look: ['denimJacket', 'denim', '#4a6d96'],
    description:
      '미국 생산 70506입니다. 색이 고르게 빠졌고 단추 6개 모두 오리지널이에요.\n왼쪽 소매 끝에 작은 해짐이 있어 사진으로 남겼습니다. 세탁해서 보내드려요.',
    views: ['brand_label', 'hardware', 'flaw'],
    evidence: { era: '1990s', boughtFrom: '도쿄 고엔지 빈티지숍', boughtYear: 2022 },
  },
  {
    id: 'schott-618',
    title: '[38] 80s 쇼트 618 퍼펙토 라이더 자켓',
    facts: ['vintage', 'Schott', '95', 'good', 520_000],
    look: ['biker', 'leather', '#24211f'],
    description:
      '스티어하이드 특유의 주름이 예쁘게 잡힌 개체입니다. 지퍼 모두 부드럽게 움직이고 벨트도 있어요. 안감 찢어짐 없습니다.',
    views: ['brand_label', 'hardware'],
    evidence: { era: '1980s' },
  },
  {
    id: 'polo-cable',
    title: '폴로 랄프로렌 케이블 니트 포레스트그린 L사이즈',
    facts: ['vintage', 'Polo Ralph Lauren', 'L', 'good', 68_000],
    look: ['knit', 'cable', '#2f5444'],
    description:
      '도톰한 코튼 케이블 니트예요. 목 늘어남, 보풀 거의 없습니다. 평소 100~105 입으시면 잘 맞아요.',
    evidence: { era: '2000s' },
  },
  {
    id: 'burberrys-trench',
    title: '90s 버버리스 싱글 트렌치코트 영국제',
    facts: ['vintage', 'Burberry', '105', 'good', 289_000],
    look: ['coat', 'plain', '#c4a878'],
    description:
      '구형 Burberrys 라벨, 영국 생산입니다. 안감 깨끗하고 여분 단추도 달려 있어요. 드라이클리닝 마쳤습니다.',
    views: ['brand_label', 'care_label'],
    evidence: { era: '1990s', boughtFrom: '런던 포토벨로 마켓' },
  },
  {
    id: 'pendleton-board',
    title: '70s 펜들턴 울 보드셔츠 레드체크',
    facts: ['vintage', 'Pendleton', 'M', 'fair', 89_000],
    look: ['shirt', 'check', '#a23b32', '#23303f'],
    description:
      '버진울 100%, 루프 칼라입니다. 뒤판 아래에 좁쌀만 한 구멍이 하나 있어 가격에 반영했어요.',
    views: ['brand_label', 'flaw'],
    evidence: { era: '1970s' },
  },
  {
    id: 'champion-hoodie',
    title: '챔피온 리버스위브 후드티 90s 그레이 XL',
    facts: ['vintage', 'Champion', 'XL', 'good', 112_000],
    look: ['hoodie', 'plain', '#a9a8a4'],
    description: '자수 태그 시절 리버스위브입니다. 시보리 짱짱하고 기모도 살아 있어요.',
    evidence: { era: '1990s' },
  },
  {
    id: 'llbean-tote',
    title: '엘엘빈 보트앤토트 미디움 네이비 빈티지',
    facts: ['vintage', 'L.L.Bean', 'FREE', 'good', 54_000],
    look: ['tote', 'plain', '#e9e0cb', '#27375a'],
    description:
      '캔버스가 부드럽게 길들었습니다. 바닥 모서리에 옅은 사용감이 있어요. 13인치 노트북 들어갑니다.',
  },
];
