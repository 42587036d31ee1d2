import { SECOND_MS, systemClock, type Cancel } from '@boiler/shared/clock';
import { create } from 'zustand';
import { serverContact } from '../services/contact.service';
import { live } from '../services/live.service';
import { phone } from '../services/phone.service';
import { cancelAll } from '../utils/signal';
import { startClock, tick } from './clockStore';
import { refetching, unconfirming } from './storeSignals';

/** Half the shortest report interval, so that a polled boiler never looks offline. */
const POLL_MS = 5 * SECOND_MS;

interface ConnectionFacts {
  phoneOnline: boolean;
  serverAnswers: boolean;
  socketOpen: boolean;
  foreground: boolean;
}

export const useConnectionStore = create<ConnectionFacts>(() => ({
  phoneOnline: true,
  serverAnswers: true,
  socketOpen: false,
  foreground: true,
}));
const { getState, setState } = useConnectionStore;

/** Does the socket's job while it is down, and retries whatever failed. */
export function poll() {
  const { phoneOnline, foreground, socketOpen, serverAnswers } = getState();
  if (!phoneOnline || !foreground) return;
  refetching.emit(socketOpen && serverAnswers ? 'unconfirmed' : 'polled');
}

/** Keeps what is on screen current, for as long as someone is signed in. */
export function stayConnected(): Cancel {
  let hangUp: Cancel | undefined;

  function startOver(facts: Partial<ConnectionFacts>) {
    hangUp?.();
    setState({ ...facts, socketOpen: false, serverAnswers: true });
    unconfirming.emit();
    tick();
    const { phoneOnline, foreground } = getState();
    hangUp = phoneOnline && foreground ? live.connect() : undefined;
    poll();
  }

  startOver(useConnectionStore.getInitialState());
  return cancelAll(
    startClock(),
    phone.onNetworkChange((phoneOnline) => startOver({ phoneOnline })),
    phone.onForegroundChange((foreground) => {
      if (foreground !== getState().foreground) startOver({ foreground });
    }),
    serverContact.on((serverTime) => setState({ serverAnswers: serverTime !== null })),
    live.on('live:welcome', () => {
      setState({ socketOpen: true });
      refetching.emit('all');
    }),
    live.onLost(() => {
      if (!getState().socketOpen) return;
      setState({ socketOpen: false });
      poll();
    }),
    systemClock.every(POLL_MS, poll),
    () => hangUp?.(),
  );
}
