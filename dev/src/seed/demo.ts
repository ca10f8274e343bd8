import type { Stage } from '../seeding/stage';
import { scriptDraws, scriptPromotions } from './events';
import { scriptLikes, scriptListings } from './listings';
import { scriptMarkets } from './markets';
import { scriptPeople } from './people';
import { Script } from './script';

function scriptOperatorQueues(script: Script) {
  const { callAs } = script.stage;
  script.at(1, 'doyun', () =>
    callAs('doyun')('wardrobes', 'apply', {
      socialHandle: 'doyun.fit.demo',
      followerClaim: 23_000,
    }),
  );
  script.at(0.05, 'jaewon', () =>
    callAs('jaewon')('wardrobes', 'report', {
      subject: 'item',
      subjectId: 'margiela-replica',
      reason: 'stolen_photos',
      note: '다른 쇼핑몰에서 똑같은 사진을 봤어요. 직접 찍은 사진이 맞는지 확인해 주세요.',
    }),
  );
}

/** The test logins have read all but the last day's news. */
function scriptReading(script: Script) {
  for (const id of ['buyer', 'seller', 'minji'])
    script.at(1, id, () => script.stage.callAs(id)('wardrobes', 'markAllRead', {}));
}

/** Two months of a living shop, made through the real calls. */
export function seedDemo(stage: Stage) {
  const script = new Script(stage);
  scriptPeople(script);
  scriptReading(script);
  scriptListings(script);
  scriptMarkets(script);
  scriptLikes(script);
  scriptPromotions(script);
  scriptDraws(script);
  scriptOperatorQueues(script);
  return script.play();
}
