import { SAMPLE_DEVICE_ID } from '@boiler/shared/testing/samples';
import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Share } from 'react-native';
import { refusal, server } from '../testing/fakeServer';
import { boilerPath, DEVICE, givenHousehold, pass, renderApp } from '../testing/renderApp';

const INVITE = `POST ${DEVICE}/shares`;
const EMAIL = 'partner@example.com';
const LINK = 'https://boiler.example.com/invitation#token';

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass();
}

beforeEach(async () => {
  givenHousehold();
  server.on(`GET ${DEVICE}/shares`, []);
  await renderApp(boilerPath('settings'));
  await press(/Invite by e-mail/);
  fireEvent.changeText(screen.getByLabelText('E-mail'), EMAIL);
});

test('the link appears in the sheet that asked for the address, ready to be shared', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  server.on(INVITE, {
    deviceId: SAMPLE_DEVICE_ID,
    email: EMAIL,
    state: 'invited',
    invitation: 'token',
    link: LINK,
    mailed: false,
  });
  const sheet = screen.UNSAFE_getByType(Modal);
  await press('Invite');
  expect(screen.UNSAFE_getByType(Modal) === sheet).toBe(true);

  await press('Share the link');
  expect(share).toHaveBeenCalledWith({ message: LINK });
});

test('a 403 reads "Not permitted", and keeps the typed address', async () => {
  server.on(INVITE, refusal('forbidden'));
  await press('Invite');
  expect(screen.getByText(/Not permitted/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
});
