import type { Locale } from '../locale';
import { notice } from '../notices/notice';
import { paths } from '../notices/paths';
import { SEOUL } from '../time/seoul';

export interface MarketNews {
  marketId: string;
  title: string;
  opensAt: Date;
  photoKey: string | null;
}

const aboutMarket = {
  topic: 'following',
  path: ({ marketId }: MarketNews) => paths.market(marketId),
} as const;

/** News is often read late, so it names the time and not how long is left. */
const when = (time: Date, locale: Locale) =>
  time.toLocaleString(locale, {
    timeZone: SEOUL,
    month: 'short',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });

export const marketNotices = {
  market_announced: notice<MarketNews & { nickname: string }>({
    ...aboutMarket,
    ko: ({ nickname, title, opensAt }) => [
      `${nickname} 님이 플리마켓을 열어요`,
      `‘${title}’ 마켓이 ${when(opensAt, 'ko')}에 열려요. 미리 둘러보세요.`,
    ],
    en: ({ nickname, title, opensAt }) => [
      `${nickname} is holding a flea market`,
      `“${title}” opens ${when(opensAt, 'en')} Seoul time. Have a look first.`,
    ],
  }),
  market_reminder: notice<MarketNews>({
    ...aboutMarket,
    mailed: true,
    ko: ({ title, opensAt }) => [
      '플리마켓이 곧 열려요',
      `‘${title}’ 마켓이 ${when(opensAt, 'ko')}에 열려요. 배송지를 미리 저장해 두면 바로 결제할 수 있어요.`,
    ],
    en: ({ title, opensAt }) => [
      'Your flea market opens soon',
      `“${title}” opens ${when(opensAt, 'en')} Seoul time. Save your address first, and buying takes two taps.`,
    ],
  }),
  market_moved: notice<MarketNews>({
    ...aboutMarket,
    mailed: true,
    ko: ({ title, opensAt }) => [
      '플리마켓 일정이 바뀌었어요',
      `‘${title}’ 마켓은 ${when(opensAt, 'ko')}에 열려요. 오픈 알림은 새 일정에 맞춰 보내 드려요.`,
    ],
    en: ({ title, opensAt }) => [
      'Your flea market has a new time',
      `“${title}” now opens ${when(opensAt, 'en')} Seoul time. Your reminder moves with it.`,
    ],
  }),
  market_called_off: notice<MarketNews>({
    ...aboutMarket,
    mailed: true,
    ko: ({ title, opensAt }) => [
      '플리마켓이 취소됐어요',
      `${when(opensAt, 'ko')}에 열릴 예정이던 ‘${title}’ 마켓을 판매자가 취소했어요.`,
    ],
    en: ({ title, opensAt }) => [
      'Your flea market was called off',
      `The seller called off “${title}”, which was to open ${when(opensAt, 'en')} Seoul time.`,
    ],
  }),
  item_back_on_sale: notice<{ itemId: string; title: string; photoKey: string | null }>({
    topic: 'orders',
    path: ({ itemId }) => paths.item(itemId),
    ko: ({ title }) => [
      '놓친 상품이 다시 나왔어요',
      `‘${title}’ 예약이 풀려 지금 구매할 수 있어요.`,
    ],
    en: ({ title }) => [
      'A piece you missed is back',
      `The hold on “${title}” lapsed, and it is on sale again.`,
    ],
  }),
};
