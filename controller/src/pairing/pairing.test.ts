import { readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PAIRING_WINDOW_MS } from '@boiler/shared/contract/limits';
import { WIFI_SETUP } from '@boiler/shared/contract/wifiSetup';
import { serialOf } from '@boiler/shared/rules/serial';
import { describe, expect, test } from 'vitest';
import { eventually, PAIRING, setUp, setUpPaired } from '../testing/fakeCloud.ts';
import { setupRoutes } from '../wifi/setup.routes.ts';

async function setUpUnpaired(...options: Parameters<typeof setUp>) {
  const parts = await setUp(...options);
  parts.cloud.pairing = null;
  await parts.rig.start();
  return { ...parts, window: parts.cloud.hello.window! };
}

describe('the identity', () => {
  test('is kept, private, and gives the serial', async () => {
    const { rig, cloud } = await setUpPaired();
    const { secret, bootId } = cloud.hello;
    await rig.stop();
    await rig.start();

    expect(cloud.hello).toMatchObject({ secret, serial: serialOf(secret) });
    expect(cloud.hello.bootId).not.toBe(bootId);
    expect(statSync(join(rig.folder, 'identity.json')).mode & 0o077).toBe(0);
  });

  test.each([
    ['identity.json', '', /identity\.json is damaged/],
    ['state.json', '{"version":1,"content":{"pairing":7}}', /state\.json is damaged/],
    ['state.json', '{"version":2,"content":{}}', /written by a newer/],
  ])('is not replaced when %s holds %j', async (file, text, message) => {
    const { rig } = await setUpPaired();
    await rig.crash();
    writeFileSync(join(rig.folder, file), text);

    await expect(rig.start()).rejects.toThrow(message);
    expect(readFileSync(join(rig.folder, file), 'utf8')).toBe(text);
  });

  test('is not made anew when its file is lost', async () => {
    const { rig } = await setUpPaired();
    await rig.crash();
    rmSync(join(rig.folder, 'identity.json'));
    await expect(rig.start()).rejects.toThrow(/identity\.json is missing/);
  });
});

describe('the window', () => {
  test('opens with an unpaired start, and closes after 15 minutes', async () => {
    const { cloud, window, passOffline } = await setUpUnpaired();
    await passOffline(PAIRING_WINDOW_MS - 1000);
    expect(cloud.hello.window).toEqual({ ...window, closesInMs: 1000 });
    await passOffline(1000);
    expect(cloud.hello.window).toBeNull();
  });

  test('closes when the server has counted too many wrong codes', async () => {
    const { rig, cloud, window } = await setUpUnpaired();
    cloud.send({ type: 'pairing:closed', payload: { windowId: window.id } });
    await eventually(() => expect(rig.controller.windows.current).toBeNull());
  });

  test('is spent by pairing, and a removal does not open it', async () => {
    const { rig, cloud, passOffline } = await setUpUnpaired();
    cloud.send({ type: 'pairing:completed', payload: PAIRING });
    await eventually(() => expect(cloud.state.boilerSetC).toBe(65));
    expect(rig.controller.windows.current).toBeNull();

    await passOffline(60_000);
    expect(cloud.hello.held).toMatchObject(PAIRING);
    await passOffline(0);
    expect(cloud.hello).toMatchObject({ held: null, window: null });
  });

  test('opens for a start that learns of a removal', async () => {
    const { rig, cloud } = await setUpPaired();
    await rig.stop();
    cloud.pairing = null;
    await rig.start();
    await eventually(() => expect(cloud.all('pairing:opened')).toHaveLength(1));
  });
});

test('a reset is told until the server has heard it, and passes nothing on', async () => {
  const { rig, clock, cloud, boiler } = await setUpPaired();
  await cloud.run({ type: 'controlMode', payload: { mode: 'auto' } });
  rig.goOffline();
  await clock.advance(60_000);
  await rig.crash();
  await rig.start({ reset: true });
  await rig.crash();
  await rig.start();
  await rig.goOnline();
  expect(cloud.hello).toMatchObject({ reset: true, held: null, window: { closesInMs: 900_000 } });
  expect(boiler.settingsC).toEqual({ ch: 65, dhw: 55 });

  cloud.frames.length = 0;
  cloud.pairing = PAIRING;
  rig.goOffline();
  await rig.goOnline();
  expect(cloud.hello.reset).toBe(false);
  expect(cloud.reports.filter(({ backlog }) => backlog)).toEqual([]);
});

test('a boiler that cannot be read stops a set-up or a reset, and not a paired start', async () => {
  const { rig, cloud, boiler } = await setUp();
  boiler.simulator.answering = false;
  await expect(rig.start()).rejects.toThrow('does not answer');

  boiler.simulator.answering = true;
  await rig.start();
  await rig.stop();
  boiler.simulator.answering = false;
  await expect(rig.start({ reset: true })).rejects.toThrow('does not answer');
  await rig.start();
  expect(cloud.hello).toMatchObject({ reset: false, held: PAIRING, boilerUnreachable: true });
});

describe('Wi-Fi set-up', () => {
  async function withoutWifi() {
    const { rig, window } = await setUpUnpaired();
    rig.radio.alter({ joined: false, password: ' right password ' });
    const routes = setupRoutes(rig.controller.windows, rig.radio);
    const join = async (changes: object) => {
      const request = { code: window.code, ssid: 'Home', password: ' right password ', ...changes };
      const { status, body } = await routes[WIFI_SETUP.joinPath](request);
      return (body as { error: { code: string } } | undefined)?.error.code ?? status;
    };
    return { rig, join, scan: () => routes[WIFI_SETUP.scanPath]({ code: window.code }) };
  }

  test('lists networks, names each failure, and links once joined', async () => {
    const { rig, scan, join } = await withoutWifi();
    expect((await scan()).body).toContainEqual({ ssid: 'Home', secured: true, signalDbm: -48 });
    expect(await join({ ssid: '' })).toBe('invalid');
    expect(await join({ ssid: 'Elsewhere' })).toBe('networkNotFound');
    expect(await join({ password: 'right password' })).toBe('wrongPassword');
    expect(rig.controller.isLinked).toBe(false);

    expect(await join({})).toBe(204);
    await eventually(() => expect(rig.controller.isLinked).toBe(true));
  });

  test('closes after five wrong codes', async () => {
    const { rig, join } = await withoutWifi();
    const code = rig.controller.windows.current?.code === '000000' ? '000001' : '000000';
    for (let tries = 0; tries < 5; tries++) expect(await join({ code })).toBe('wrongCode');
    expect(await join({})).toBe('setupClosed');
  });

  test('is declared missing by a gateway', async () => {
    const { cloud } = await setUpPaired({ radio: undefined });
    expect(cloud.hello.boiler.capabilities.unsupported).toEqual({ wifiSetup: 'hostNetwork' });
  });
});
