import type { Category, Condition, Era, Measurement, PhotoMark } from '@danchu/domain';
import { defineText } from '../catalogue';

export const categoryText = defineText<Category>({
  ko: {
    vintage: '빈티지 아카이브',
    luxury: '럭셔리',
    designer: '디자이너',
    handmade: '핸드메이드',
    overseas: '해외 브랜드',
  },
  en: {
    vintage: 'Vintage archive',
    luxury: 'Luxury',
    designer: 'Designer',
    handmade: 'Handmade',
    overseas: 'Overseas',
  },
});

export const conditionText = defineText<Condition>({
  ko: { new: '새 상품', like_new: '거의 새것', good: '사용감 적음', fair: '사용감 있음' },
  en: { new: 'New', like_new: 'Like new', good: 'Good', fair: 'Fair' },
});

export const photoMarkText = defineText<PhotoMark>({
  ko: {
    brand_label: '브랜드 라벨',
    care_label: '케어 라벨',
    serial: '시리얼',
    hardware: '부자재',
    receipt: '영수증',
    flaw: '하자',
    worn: '착용 사진',
  },
  en: {
    brand_label: 'Brand label',
    care_label: 'Care label',
    serial: 'Serial',
    hardware: 'Hardware',
    receipt: 'Receipt',
    flaw: 'Flaw',
    worn: 'Worn',
  },
});

export const measurementText = defineText<Measurement>({
  ko: {
    shoulder: '어깨',
    chest: '가슴',
    sleeve: '소매',
    length: '총장',
    waist: '허리',
    rise: '밑위',
    thigh: '허벅지',
    hem: '밑단',
    width: '가로',
    height: '세로',
    depth: '폭',
    insole: '인솔',
  },
  en: {
    shoulder: 'Shoulder',
    chest: 'Chest',
    sleeve: 'Sleeve',
    length: 'Length',
    waist: 'Waist',
    rise: 'Rise',
    thigh: 'Thigh',
    hem: 'Hem',
    width: 'Width',
    height: 'Height',
    depth: 'Depth',
    insole: 'Insole',
  },
});

export const eraText = defineText<Era>({
  ko: {
    '1950s': '1950년대',
    '1960s': '1960년대',
    '1970s': '1970년대',
    '1980s': '1980년대',
    '1990s': '1990년대',
    '2000s': '2000년대',
    '2010s': '2010년대',
    '2020s': '2020년대',
  },
  en: {
    '1950s': '1950s',
    '1960s': '1960s',
    '1970s': '1970s',
    '1980s': '1980s',
    '1990s': '1990s',
    '2000s': '2000s',
    '2010s': '2010s',
    '2020s': '2020s',
  },
});
