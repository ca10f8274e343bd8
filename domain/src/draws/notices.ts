import { notice } from '../notices/notice';
import { paths } from '../notices/paths';

interface AboutDraw {
  drawId: string;
  title: string;
}

export const drawNotices = {
  draw_won: notice<AboutDraw & { orderId: string }>({
    topic: 'events',
    mailed: true,
    path: ({ orderId }) => paths.order(orderId),
    ko: ({ title }) => ['축하해요, 당첨됐어요', `‘${title}’ 경품을 받을 배송지를 알려 주세요.`],
    en: ({ title }) => ['You won', `Tell us where to send your prize from “${title}”.`],
  }),
  draw_lost: notice<AboutDraw>({
    topic: 'events',
    path: ({ drawId }) => paths.draw(drawId),
    ko: ({ title }) => ['응모 결과가 나왔어요', `아쉽지만 ‘${title}’에 당첨되지 않았어요.`],
    en: ({ title }) => ['The draw result is in', `You did not win “${title}” this time.`],
  }),
};
