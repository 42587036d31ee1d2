import { describe, expect, it } from 'vitest';
import { oekofenState } from './oekofen.state.ts';
import { parseSections } from './oekofen.values.ts';
import { allReply, burningPellematic, type Sections, type Shape } from './testing/fakeOekofen.ts';

const stateOf = (reply: string) => oekofenState(parseSections(reply)!);

function stateWith(changes: Sections, shape: Shape = 'numbers', numbered = false) {
  const sections = burningPellematic();
  for (const [name, fields] of Object.entries(changes)) {
    sections[name] = { ...sections[name], ...fields };
  }
  return stateOf(allReply(sections, shape, numbered));
}
const modeAt = (L_state: number, shape: Shape, numbered = false) =>
  stateWith({ pe1: { L_state } }, shape, numbered).reading.mode;

describe('an ÖkoFEN reading', () => {
  it.each(['numbers', 'strings', 'bare'] as const)('is the same with values as %s', (shape) => {
    const { reading, circuits, description } = stateWith({}, shape);

    expect(reading).toEqual({
      boilerTempC: 64.4,
      dhwTempC: 48.9,
      flueTempC: null,
      outdoorTempC: -4.2,
      roomTempC: null,
      sensors: { flame: 612, mixer1: 44.7 },
      powerPct: 57,
      mode: 'work',
      modeText: null,
      boilerOn: true,
      outputs: { fan: true, chPump: true, dhwPump: false },
      ownTimers: [],
      feederSecondsToday: null,
      burntKgToday: 12,
      pelletLevelPct: 58,
    });
    expect(circuits).toEqual({
      ch: { settingC: null, targetC: 70 },
      dhw: { settingC: 52, targetC: 52 },
    });
    expect(description.model).toBe('ÖkoFEN Pellematic Compact');
    expect(description.capabilities.ranges).toEqual({ ch: null, dhw: { min: 39, max: 80 } });
  });

  it('maps every numbered state', () => {
    const states: Record<string, number[]> = {};
    for (const state of [...Array(14).keys(), 16, 32, 96, 97, 98, 99, 100, 101, 102]) {
      (states[modeAt(state, 'strings', true)] ??= []).push(state);
    }

    expect(states).toEqual({
      ignition: [1, 2, 3],
      work: [4],
      extinguishing: [5],
      standby: [6, 97, 98, 99, 100, 101],
      alarm: [8, 9, 11],
      other: [0, 7, 10, 12, 13, 16, 32, 96, 102],
    });
  });

  it.each([
    [16, 'work'],
    [268435472, 'work'],
    [32, 'extinguishing'],
    [2147483648, 'standby'],
    [2415919104, 'standby'],
    [2 ** 31 + 2 ** 11, 'other'],
  ])('takes the bit set %i as %s, with or without metadata', (state, mode) => {
    expect([modeAt(state, 'numbers'), modeAt(state, 'bare')]).toEqual([mode, mode]);
  });

  it('does not take bit 2 for state 4, and shows the boiler’s words for it', () => {
    const { reading } = stateWith({ pe1: { L_state: 4, L_statetext: 'Zündung|Saugen' } });

    expect(reading).toMatchObject({ mode: 'other', modeText: 'Zündung, Saugen' });
    expect(modeAt(4, 'bare')).toBe('work');
  });

  it.each<[Sections, object]>([
    [{ pe1: { L_state: 2 ** 31, mode: 0 } }, { mode: 'off', boilerOn: false }],
    [
      { pe1: { L_state: 2 ** 31 }, system: { mode: 0 } },
      { mode: 'off', boilerOn: false },
    ],
    [{ pe1: { L_state: 32, mode: 0 } }, { mode: 'extinguishing', boilerOn: false }],
    [{ hk1: { mode_auto: 1, L_roomtemp_act: 207 } }, { ownTimers: ['ch'], roomTempC: 20.7 }],
    [{ system: { mode: 2 }, hk1: { mode_auto: 1 }, ww1: { mode_dhw: 1 } }, { ownTimers: ['dhw'] }],
    [{ pe1: { L_temp_act: 32767, L_modulation: 32765 } }, { boilerTempC: null, powerPct: null }],
    [{ ww1: { L_ontemp_act: '07:00-10:00' } }, { dhwTempC: null, boilerTempC: 64.4 }],
  ])('of %j has %j', (changes, expected) => {
    expect(stateWith(changes).reading).toMatchObject(expected);
  });

  it('shows no target while nothing asks for heat', () => {
    const { circuits } = stateWith({ pe1: { L_temp_set: 80 }, ww1: { L_temp_set: 80 } });

    expect([circuits.ch.targetC, circuits.dhw.targetC]).toEqual([null, null]);
  });

  it.each([
    ['"false"', false],
    ['"0"', false],
    ['0', false],
    ['{"val":"false"}', false],
    ['"true"', true],
    ['{"val":1}', true],
    ['{"val":32767}', undefined],
  ])('takes a pump at %s as %s', (pump, isOn) => {
    expect(stateOf(`{"pe1":{},"hk1":{"L_pump":${pump}}}`).reading.outputs.chPump).toBe(isOn);
  });

  it('is read from firmware that leaves a quote out', () => {
    const reply = allReply(burningPellematic());

    expect(stateOf(reply.replace('"L_statetext"', '"L_statetext'))).toEqual(stateOf(reply));
  });

  it('finds the boiler after a gap in the numbers, and refuses a system without one', () => {
    const { pe1, ww1, ...others } = burningPellematic();

    expect(stateOf(allReply({ ...others, pe2: pe1! }))).toMatchObject({
      reading: { boilerTempC: 64.4, dhwTempC: null },
      description: { capabilities: { unsupported: { dhwSet: 'notFitted' } } },
    });
    expect(() => stateOf(allReply({ ...others, ww1: ww1! }))).toThrow('no pellet boiler');
  });
});

describe('ÖkoFEN pellets', () => {
  it.each([
    [1450, 5000, 0, 29, 0],
    [0, 5000, 9, 0, 9],
    [5100, 5000, 9, 100, 9],
    [3000, 6000, 32765, 50, null],
    [6000, 6000, 32765, null, null],
    [6000, 6000, 0, null, null],
    [0, 6000, 0, null, null],
    [0, 6000, 9, null, 9],
    [3199, 304366, 9, null, 9],
    [100, 0, 9, null, 9],
  ])('%i of %i kg with %i burnt is %s %% and %s kg', (fill, size, burnt, percent, kg) => {
    for (const [today, yesterday] of [
      ['L_pellets_today', 'L_pellets_yesterday'],
      ['storage_fill_today', 'storage_fill_yesterday'],
    ] as const) {
      const pe1 = { L_storage_fill: fill, L_storage_max: size, [today]: burnt, [yesterday]: burnt };

      expect(stateOf(allReply({ pe1 })).reading).toMatchObject({
        pelletLevelPct: percent,
        burntKgToday: kg,
      });
    }
  });
});

describe('ÖkoFEN alarms', () => {
  const ASH = '29-01-2027 18:21:32|Ash box nearly full\nEmpty it soon[5050]';

  it('can span lines, and keep their key when the list is renumbered', () => {
    const { alarms } = stateWith({
      error: { error_1: '01-02-2027 06:00:00|Pellets [5054]', error_2: ASH },
    });

    expect(alarms).toMatchObject([
      { code: 5054, text: 'Pellets', raisedLocal: '2027-02-01T06:00:00', resettable: false },
      { code: 5050, text: 'Ash box nearly full Empty it soon', active: true },
    ]);
    expect(stateWith({ error: { error_1: ASH } }).alarms).toEqual([alarms![1]]);
  });

  it('are kept even in a form that is not known', () => {
    expect(stateWith({ error: { error_1: 'Fault' } }).alarms).toMatchObject([
      { code: 0, text: 'Fault', raisedLocal: null, active: true },
    ]);
  });

  it('are "not read" when the list is missing, or empty though the boiler counts some', () => {
    expect(stateOf('{"pe1":{}}').alarms).toBeNull();
    expect(stateWith({ system: { L_errors: 1 } }).alarms).toBeNull();
    expect(stateOf('{"pe1":{},"system":{"L_errors":0}}').alarms).toEqual([]);
  });
});
