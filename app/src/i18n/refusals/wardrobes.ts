import type { WardrobeRefusal } from '@danchu/domain';
import type { Phrases } from '../catalogue';

export const wardrobeRefusals: Phrases<WardrobeRefusal> = {
  ko: {
    cannot_follow_self: '내 옷장은 팔로우할 수 없어요.',
    cannot_be_followed: '인증된 인플루언서만 팔로우할 수 있어요.',
    too_many_follows: '%{max}명까지 팔로우할 수 있어요. 다른 팔로우를 먼저 취소해 주세요.',
    not_following: '지금은 팔로우하지 않는 인플루언서예요.',
    too_many_pins: '%{max}개까지 고정할 수 있어요. 다른 상품의 고정을 먼저 풀어 주세요.',
    too_many_tags: '태그는 %{max}개까지 넣을 수 있어요.',
    tag_too_long: '태그 하나는 %{max}자까지예요. 쉼표로 나눠 주세요.',
    invalid_height: '키는 %{min}~%{max}cm 사이의 숫자로 입력해 주세요.',
  },
  en: {
    cannot_follow_self: 'You can’t follow your own wardrobe.',
    cannot_be_followed: 'Only verified influencers can be followed.',
    too_many_follows: 'You can follow up to %{max} influencers. Unfollow one first.',
    not_following: 'You no longer follow this influencer.',
    too_many_pins: 'You can pin up to %{max} pieces. Unpin one first.',
    too_many_tags: 'Use up to %{max} tags.',
    tag_too_long: 'A tag has up to %{max} characters. Separate tags with commas.',
    invalid_height: 'Enter a height in centimetres, from %{min} to %{max}.',
  },
};
