import '../text/i18n';
import { cleanup } from '@testing-library/react-native';
import { cache } from '../services/cache.service';
import { forgetting } from '../store/storeSignals';
import { dismissToast } from '../store/toastStore';
import { system } from './fakeNotifications';
import { fakePhone } from './fakePhone';
import { server } from './fakeServer';

// Time passes only when a test says so, or while it waits with `findBy…` or `waitFor`.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllMocks();
  fakePhone.reset();
  server.reset();
  system.reset();
});

afterEach(async () => {
  cleanup();
  jest.clearAllTimers();
  dismissToast();
  forgetting.emit(() => true);
  await cache.wipe();
});
