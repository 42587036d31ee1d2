import { act, screen } from '@testing-library/react-native';
import { refetching } from '../store/storeSignals';
import { fakePhone } from '../testing/fakePhone';
import { refusal, server } from '../testing/fakeServer';
import { boilerPath, DEVICE, givenHousehold, pass, renderApp } from '../testing/renderApp';

test.each(['status', 'control', 'alarms', 'schedules', 'pellets', 'settings'])(
  'offline, %s says that it is not saved, and leaves the failure to the banner',
  async (path) => {
    givenHousehold();
    server.on(`GET ${DEVICE}/status`, refusal('internal'));
    await renderApp(boilerPath(path));
    act(() => fakePhone.setOnline(false));
    act(() => refetching.emit('all'));
    await pass();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText(/is not saved on this phone/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  },
);
