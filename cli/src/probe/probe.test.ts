import { ECONET_SECRETS } from '@boiler/controller/drivers/econet300/testing/fakeEconet';
import { econetRig } from '@boiler/controller/drivers/testing/rigs';
import { statusSnapshotSchema } from '@boiler/shared/contract/status';
import { describe, expect, it } from 'vitest';
import { probeReportOf } from './probeReport.ts';
import { probeText } from './probeText.ts';
import { launch } from '../testing/executable.ts';

const LOGIN = { BOILER_USER: ECONET_SECRETS.user, BOILER_PASSWORD: ECONET_SECRETS.password };
const probe = (url: string) =>
  launch(['probe', '--driver', 'econet300', '--url', url, '--json'], LOGIN).ended;

describe('probe', () => {
  it('prints what a new gateway would report, and writes nothing', async () => {
    const { boiler } = await econetRig();
    boiler.curr.tempCOSet = 58;
    boiler.raiseAlarm(7, '2027-01-11 13:00:00');

    const { exitCode, stdout } = await probe(boiler.url);

    const report = JSON.parse(stdout);
    expect(report).toMatchObject({
      model: 'ecoMAX860P2-N',
      snapshot: { boilerSetC: 68, activeSetC: 58, activeSource: 'boiler', controlMode: 'manual' },
      alarms: [
        {
          code: 7,
          text: 'Lighting failed',
          raisedAt: '2027-01-11T12:00:00.000Z',
          clearedAt: null,
          resettable: false,
        },
      ],
      pastAlarmCount: 1,
      capabilities: { ranges: { ch: { min: 45, max: 85 } } },
    });
    const withoutServer = statusSnapshotSchema.omit({
      deviceId: true,
      modeSince: true,
      hints: true,
    });
    expect(withoutServer.parse(report.snapshot)).toEqual(report.snapshot);
    expect([exitCode, boiler.writes]).toEqual([0, []]);
  });

  it('fails with the cause, and prints no report, for a device that is not a boiler', async () => {
    const { boiler } = await econetRig();
    Object.assign(boiler.system, { controllerID: 'ecoSOL 500', protocolType: 'gm3' });

    expect(await probe(boiler.url)).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining('ecoSOL 500 is a solar controller, not a pellet boiler'),
    });
  });

  it('has a readable form, in which unknown is neither 0 nor off', async () => {
    const { boiler, driver } = await econetRig();
    Object.assign(boiler.curr, { tempCOSet: 58, feederWorks: null });

    const text = probeText(probeReportOf(await driver.read(), 0));

    expect(text.split('\n').map((line) => line.trim().replace(/ {2,}/, ': '))).toEqual(
      expect.arrayContaining([
        'ecoMAX860P2-N, firmware 1.2.3',
        'Boiler: 64.4 °C, set to 68 °C, now aiming for 58 °C',
        'Room: —',
        'Feeder: —',
        'Igniter: off',
        'Active: none',
        'Boiler setpoint: yes, 45–80 °C',
        'Clearing alarms: no. Clear this at the boiler.',
      ]),
    );
  });
});
