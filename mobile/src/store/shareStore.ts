import { deviceSchema } from '@boiler/shared/contract/device';
import { invitedShareSchema, shareSchema } from '@boiler/shared/contract/share';
import { api } from '../services/api.service';
import { openedInvitation } from '../services/invitation.service';
import { createCachedStore } from './cachedStore';
import { deviceStore, dropDevice } from './deviceStore';

const sharesSchema = shareSchema.array();
const sharesOf = (deviceId: string) => `/devices/${deviceId}/shares`;

export const shareStore = createCachedStore({
  name: 'shares',
  schema: sharesSchema,
  load: (deviceId: string) => api.get(sharesOf(deviceId), sharesSchema),
});

export async function invite(deviceId: string, email: string) {
  const request = { body: { email }, schema: invitedShareSchema };
  const share = await api.send('POST', sharesOf(deviceId), request);
  await shareStore.refresh(deviceId);
  return share;
}

const endShare = (deviceId: string, email: string) =>
  api.call('DELETE', sharesOf(deviceId), { email });

export async function revokeShare(deviceId: string, email: string) {
  await endShare(deviceId, email);
  await shareStore.refresh(deviceId);
}

export async function leaveDevice(deviceId: string, ownEmail: string) {
  await endShare(deviceId, ownEmail);
  dropDevice(deviceId);
}

/** The invitation whose link opened the app, if one did. */
export const waitingInvitation = openedInvitation.read;

export async function acceptInvitation(invitation: string) {
  const request = { body: { invitation }, schema: deviceSchema };
  const device = await api.send('POST', '/invitations/accept', request);
  openedInvitation.forget();
  await deviceStore.refresh();
  return device;
}
