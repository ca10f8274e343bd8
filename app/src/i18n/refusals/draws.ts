import type { DrawRefusal } from '@danchu/domain';
import type { Phrases } from '../catalogue';

export const drawRefusals: Phrases<DrawRefusal> = {
  ko: {
    draw_not_open: '지금은 응모 기간이 아니에요.',
    draw_closed: '응모가 마감된 드로우는 수정할 수 없어요.',
    draw_not_closed: '응모를 마감한 뒤에 추첨할 수 있어요.',
    operators_cannot_enter: '운영자는 응모할 수 없어요.',
  },
  en: {
    draw_not_open: 'This draw isn’t taking entries now.',
    draw_closed: 'A draw can’t be changed once it has closed.',
    draw_not_closed: 'Close the draw before you run it.',
    operators_cannot_enter: 'Operators can’t enter draws.',
  },
};
