import { after, HOUR, MINUTE, paths } from '@danchu/domain';
import { startOfHour } from 'date-fns/startOfHour';
import { coverPicture, type Backdrop } from '../pictures';
import type { Stage } from '../seeding/stage';
import { CROWD, type InfluencerId } from './cast';
import { arrive, becomeInfluencer } from './people';
import { drawingOf, publish, type DemoPiece } from './pieces';
import { scriptSale } from './sales';
import type { Script } from './script';
import { COMING_MARKET_PIECES, SURPRISE_MARKET_PIECES } from './wardrobes/comingMarkets';
import { LIVE_MARKET_PIECES } from './wardrobes/liveMarket';
import { PAST_MARKET_PIECES } from './wardrobes/pastMarket';

interface DemoMarket {
  id: string;
  hostId: InfluencerId;
  title: string;
  note: string;
  backdrop: Backdrop;
  pieces: DemoPiece[];
  /** Asked once the pieces are in, so that listing them takes nothing off a short countdown. */
  opensAt: () => string;
}

async function announce(stage: Stage, { hostId, backdrop, pieces, opensAt, ...words }: DemoMarket) {
  const host = stage.callAs(hostId);
  const coverKey = await stage.upload(hostId, await coverPicture(pieces.map(drawingOf), backdrop));
  const save = (time: string) =>
    host('wardrobes', 'saveMarket', { ...words, coverKey, opensAt: time });

  await save(after(stage.clock.now(), HOUR).toISOString());
  for (const piece of pieces) await publish(stage, hostId, piece, words.id);
  await save(opensAt());
  await host('wardrobes', 'announceMarket', { marketId: words.id });
}

function scriptMarket(script: Script, announcedDaysAgo: number, market: DemoMarket) {
  script.at(announcedDaysAgo, market.hostId, () => announce(script.stage, market));
  for (const piece of market.pieces) scriptSale(script, market.hostId, piece);
}

export function scriptMarkets(script: Script) {
  scriptMarket(script, 12, {
    id: 'moving-day',
    hostId: 'minji',
    title: '이사 전 옷장 비우기',
    note: '새집 옷장이 작아서 아끼던 옷을 보냅니다.',
    backdrop: 'butter',
    pieces: PAST_MARKET_PIECES,
    opensAt: () => script.hourOf(10, 20),
  });
  scriptMarket(script, 2, {
    id: 'lookbook',
    hostId: 'minji',
    title: '룩북에 나온 그 옷들',
    note: '많이 물어보셨던 옷만 모았어요. 모두 한 벌씩이고, 내일 한꺼번에 보내드릴게요.',
    backdrop: 'sage',
    pieces: LIVE_MARKET_PIECES,
    opensAt: () => startOfHour(script.timeOf(0.025)).toISOString(),
  });
  scriptMarket(script, 1, {
    id: 'quiet-closet',
    hostId: 'seowoo',
    title: '서우의 무채색 옷장',
    note: '일 년 동안 손이 가지 않은 옷을 정리해요. 전부 드라이클리닝을 마쳤습니다.',
    backdrop: 'clay',
    pieces: COMING_MARKET_PIECES,
    opensAt: () => script.hourOf(-2, 20),
  });
  const reminder = { marketId: 'quiet-closet', enabled: true };
  for (const id of CROWD.slice(0, 6))
    script.at(0.25, id, () => script.stage.callAs(id)('wardrobes', 'setMarketReminder', reminder));
}

/** Announces a new market that opens in a minute, and gives its path in the app. */
export async function openMarketSoon(stage: Stage): Promise<string> {
  const { db } = stage.ctx;
  // An empty shop gets a host other than the test login, whose address may be taken by now.
  const hostId = (await db.find('users', 'minji'))?.role === 'influencer' ? 'minji' : 'nari';
  const host = await db.find('users', hostId);
  if (!host) await arrive(stage, hostId);
  if (host?.role !== 'influencer') await becomeInfluencer(stage, hostId);

  const id = db.newId();
  await announce(stage, {
    id,
    hostId,
    title: '깜짝 플리마켓',
    note: '예고 없이 여는 작은 마켓이에요. 딱 여섯 점만 준비했어요.',
    backdrop: 'lilac',
    pieces: SURPRISE_MARKET_PIECES.map((piece) => ({ ...piece, id: `${piece.id}-${id}` })),
    opensAt: () => after(stage.clock.now(), MINUTE).toISOString(),
  });
  return paths.market(id);
}
