import { SECOND_MS, systemClock, type Cancel } from '@boiler/shared/clock';
import type { PayloadOf } from '@boiler/shared/contract/common';
import {
  LIVE_CLOSE,
  LIVE_HEARTBEAT_MS,
  LIVE_PATH,
  LIVE_PROTOCOL,
  liveUpdateSchema,
  type LiveRequest,
  type LiveUpdate,
} from '@boiler/shared/contract/live';
import { reconnectDelayMs } from '@boiler/shared/rules/backoff';
import { asFailure } from '../utils/failure';
import { readJson } from '../utils/json';
import { createSignal } from '../utils/signal';
import { serverAddress } from './address.service';
import { serverContact } from './contact.service';
import { tokens } from './tokens.service';

/** A dead socket must be noticed before the shortest report interval would blame the controller. */
const SILENCE_MS = LIVE_HEARTBEAT_MS + 5 * SECOND_MS;

const updates = createSignal<LiveUpdate>();
const lost = createSignal();

/** One socket. It ends once, by `hangUp` or with a call to `onEnd`, and is silent afterwards. */
function dial(address: string, accessToken: string, onEnd: (code?: number) => void): Cancel {
  const socket = new WebSocket(`${address.replace(/^http/, 'ws')}${LIVE_PATH}`);
  const send = (frame: LiveRequest) => socket.send(JSON.stringify(frame));
  let cancelWatch = systemClock.after(SILENCE_MS, end);

  function hangUp() {
    cancelWatch();
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }
  function end(code?: number) {
    hangUp();
    onEnd(code);
  }

  socket.onopen = () =>
    send({ type: 'live:hello', payload: { protocol: LIVE_PROTOCOL, accessToken } });
  socket.onclose = ({ code }) => end(code);
  socket.onmessage = ({ data }) => {
    cancelWatch();
    cancelWatch = systemClock.after(SILENCE_MS, end);
    // A newer server may send frames that this app does not know.
    const update = readJson(String(data), liveUpdateSchema);
    if (update?.type === 'live:heartbeat') send({ type: 'live:heartbeat', payload: {} });
    if (update && 'now' in update.payload) serverContact.emit(update.payload.now);
    if (update) updates.emit(update);
  };
  return hangUp;
}

function on<Type extends LiveUpdate['type']>(
  type: Type,
  listener: (payload: PayloadOf<LiveUpdate, Type>) => void,
): Cancel {
  return updates.on((update) => {
    if (update.type === type) listener(update.payload as PayloadOf<LiveUpdate, Type>);
  });
}

/** Keeps a socket open, through any failure, until the returned function is called. */
function connect(): Cancel {
  let wanted = true;
  let failures = 0;
  let cancelStep: Cancel | undefined;
  const stopCounting = on('live:welcome', () => (failures = 0));

  function retry(refusedToken?: string) {
    if (wanted) {
      cancelStep = systemClock.after(reconnectDelayMs(failures++), () => void open(refusedToken));
    }
  }

  async function open(refusedToken?: string) {
    try {
      const address = await serverAddress.read();
      const accessToken = await (refusedToken ? tokens.renew(refusedToken) : tokens.access());
      if (!wanted) return;
      cancelStep = dial(address, accessToken, (code) => {
        lost.emit();
        retry(code === LIVE_CLOSE.unauthorized ? accessToken : undefined);
      });
    } catch (error) {
      if (asFailure(error).kind !== 'unauthorized') retry(refusedToken);
    }
  }

  void open();
  return () => {
    wanted = false;
    stopCounting();
    cancelStep?.();
  };
}

/** The server's news. It only speeds things up: without it the stores poll. */
export const live = { on, onLost: lost.on, connect };
