import '../text/i18n';
import { cleanup } from '@testing-library/react-native';
import { cache } from '../services/cache.service';
import { forgetting } from '../store/storeSignals';
import { useToastStore } from '../store/toastStore';
import { system } from './fakeNotifications';
import { fakePhone } from './fakePhone';
import { server } from './fakeServer';

/** Years ahead of the server's, so that any use of the phone's own clock shows. */
const WRONG_PHONE_CLOCK = Date.UTC(2060, 0, 1);

// Time passes only when a test says so, or while it waits with `findBy…` or `waitFor`.
beforeEach(() => {
  jest.useFakeTimers({ now: WRONG_PHONE_CLOCK, doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllMocks();
  fakePhone.reset();
  server.reset();
  system.reset();
});

afterEach(async () => {
  cleanup();
  jest.clearAllTimers();
  useToastStore.setState({}, true);
  forgetting.emit(() => true);
  await cache.wipe();
});
