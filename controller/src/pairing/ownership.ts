import type { Pairing } from '@boiler/shared/contract/link';
import type { ControllerContext } from '../context.ts';
import { unownedState } from '../saved/state.types.ts';

/** Takes the server's word on whose controller this is. For the same device, what is held stands. */
export function adoptPairing({ saved, events }: ControllerContext, pairing: Pairing | null): void {
  const held = saved.value.pairing;
  if (held?.deviceId === pairing?.deviceId) return;

  if (held) {
    saved.update(unownedState());
    events.emit('unpaired');
  }
  if (pairing) {
    saved.update({ ...unownedState(), pairing });
    events.emit('paired', pairing);
  }
}

/** Someone at the controller takes it from its owner. The server hears of it with the next hello. */
export function resetOwnership({ saved, events }: ControllerContext): void {
  saved.update({ ...unownedState(), resetPending: true });
  events.emit('unpaired');
}
