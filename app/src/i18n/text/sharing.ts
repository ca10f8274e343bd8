import { defineText } from '../catalogue';

export const sharingText = defineText({
  ko: { share: '공유', copied: '링크를 복사했어요' },
  en: { share: 'Share', copied: 'Link copied' },
});
