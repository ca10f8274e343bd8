import { drawStateAt, type Draw, type DrawState } from '@danchu/domain';
import { serverNow, useHasPassed } from '../../api';

/** Changes at the second that the draw opens or closes on the server's clock. */
export function useDrawState(draw: Draw): DrawState {
  useHasPassed(draw.opensAt);
  useHasPassed(draw.closesAt);
  return drawStateAt(draw, serverNow());
}
