import { defineText } from '../catalogue';

export const tileText = defineText({
  ko: {
    like: '찜',
    reserved: '예약 중',
    sold: '판매 완료',
    hidden: '판매 중지',
    opening: '%{day} %{time} 오픈',
    openingSoon: '오픈 예정',
    sort: '정렬',
    'sort.newest': '최신순',
    'sort.price_asc': '낮은 가격순',
    'sort.price_desc': '높은 가격순',
  },
  en: {
    like: 'Like',
    reserved: 'Reserved',
    sold: 'Sold',
    hidden: 'Not for sale',
    opening: 'Opens %{day}, %{time}',
    openingSoon: 'Soon',
    sort: 'Sort',
    'sort.newest': 'Newest',
    'sort.price_asc': 'Lowest price',
    'sort.price_desc': 'Highest price',
  },
});
