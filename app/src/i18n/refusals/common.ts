import type { CommonRefusal } from '@danchu/domain';
import type { Phrases } from '../catalogue';

export const commonRefusals: Phrases<CommonRefusal> = {
  ko: {
    sign_in_required: '로그인이 필요해요.',
    profile_required: '닉네임을 먼저 정해 주세요.',
    not_allowed: '이 계정에는 권한이 없어요.',
    not_found: '찾을 수 없어요. 삭제되었을 수 있어요.',
    unknown_action: '앱을 최신 버전으로 업데이트해 주세요.',
    invalid_input: '입력한 내용을 다시 확인해 주세요.',
    input_too_large: '내용이 너무 길어요. 줄여서 다시 시도해 주세요.',
    too_many_requests: '요청이 너무 많아요. %{minutes}분 뒤에 다시 시도해 주세요.',
    busy: '지금 이용자가 많아요. 잠시 후 다시 시도해 주세요.',
    gateway_not_connected: '결제 서비스가 아직 연결되지 않았어요.',
    media_not_connected: '사진 저장소가 아직 연결되지 않아 사진을 올릴 수 없어요.',
    photo_not_yours: '직접 올린 사진만 쓸 수 있어요. 사진을 다시 추가해 주세요.',
    seller_suspended: '판매가 정지된 계정이에요.',
  },
  en: {
    sign_in_required: 'Sign in to continue.',
    profile_required: 'Choose a nickname first.',
    not_allowed: 'This account doesn’t have permission for that.',
    not_found: 'We can’t find that. It may have been removed.',
    unknown_action: 'Update the app to do this.',
    invalid_input: 'Check what you entered and try again.',
    input_too_large: 'That is too long to send. Shorten it and try again.',
    too_many_requests: 'Too many tries. Try again in %{minutes} min.',
    busy: 'Danchu is busy right now. Try again in a moment.',
    gateway_not_connected: 'Payments are not connected yet.',
    media_not_connected: 'Photo storage is not connected yet, so photos can’t be added.',
    photo_not_yours: 'You can only use photos that you uploaded. Add the photo again.',
    seller_suspended: 'This account is suspended from selling.',
  },
};
