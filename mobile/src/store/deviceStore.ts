import { deviceSchema, type Device, type DeviceChanges } from '@boiler/shared/contract/device';
import { api } from '../services/api.service';
import { cache } from '../services/cache.service';
import { live } from '../services/live.service';
import { createCachedStore } from './cachedStore';
import { forgetting } from './storeSignals';

const devicesSchema = deviceSchema.array();

export const deviceStore = createCachedStore({
  name: 'devices',
  schema: devicesSchema,
  load: () => api.get('/devices', devicesSchema),
});

const withId = (devices: Device[] | undefined, deviceId: string) =>
  devices?.find(({ id }) => id === deviceId);

export const useDevices = deviceStore.useEntry;

/** Undefined while the list loads, and once the device has been removed. */
export const useDevice = (deviceId: string) =>
  deviceStore.useSelected([], (devices) => withId(devices, deviceId));

export const getDevice = (deviceId: string) => withId(deviceStore.get(), deviceId);

export function keepDevice(device: Device) {
  deviceStore.update((devices) =>
    withId(devices, device.id)
      ? devices.map((held) => (held.id === device.id ? device : held))
      : [...devices, device],
  );
}

export function dropDevice(deviceId: string) {
  deviceStore.update((devices) => devices.filter(({ id }) => id !== deviceId));
}

/** The controller's own settings go by `sendCommand`, so that its answer is shown. */
export async function changeDevice(deviceId: string, changes: DeviceChanges) {
  const request = { body: changes, schema: deviceSchema };
  keepDevice(await api.send('PATCH', `/devices/${deviceId}`, request));
}

export async function removeDevice(deviceId: string) {
  await api.call('DELETE', `/devices/${deviceId}`);
  dropDevice(deviceId);
}

live.on('device:changed', keepDevice);
live.on('device:removed', ({ deviceId }) => dropDevice(deviceId));

// However a device leaves the list, even while the app was closed, all that is held about it goes.
let confirmedIds: string | undefined;
deviceStore.subscribe(() => {
  const { data, confirmed } = deviceStore.entry();
  if (!data) confirmedIds = undefined;
  const ids = data?.map(({ id }) => id);
  if (!ids || !confirmed || ids.join() === confirmedIds) return;
  confirmedIds = ids.join();
  forgetting.emit((deviceId) => deviceId !== undefined && !ids.includes(deviceId));
  void cache.keepOnlyDevices(ids);
});
