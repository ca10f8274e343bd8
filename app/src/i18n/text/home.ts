import { defineText } from '../catalogue';

export const homeText = defineText({
  ko: {
    home: '홈',
    events: '이벤트',
    feed: '팔로우한 옷장의 새 상품',
    moreFeed: '팔로우한 옷장 더 보기',
    'about.vintage': '시간이 지나 더 좋아진 옷',
    'about.luxury': '오래 곁에 둘 하우스의 클래식',
    'about.designer': '지금 주목받는 국내 디자이너',
    'about.handmade': '손으로 하나씩 만든 물건',
    'about.overseas': '현지 가격으로, 품절된 상품까지',
    noItems: '아직 상품이 없어요',
    noItemsBody: '옷장에 잠든 옷으로 단추의 첫 단추를 끼워 주세요.',
    sellFirst: '첫 상품 판매하기',
  },
  en: {
    home: 'Home',
    events: 'Events',
    feed: 'From wardrobes you follow',
    moreFeed: 'More from your feed',
    'about.vintage': 'Pieces that got better with time',
    'about.luxury': 'House classics to keep for years',
    'about.designer': 'New labels from Korea',
    'about.handmade': 'Made one at a time',
    'about.overseas': 'Prices from abroad, and hard-to-find pieces',
    noItems: 'No items yet',
    noItemsBody: 'Something in your wardrobe could be the piece that opens the shop.',
    sellFirst: 'Sell the first item',
  },
});
