import { UNSUPPORTED_REASONS, type Feature } from '@boiler/shared/contract/capabilities';
import { CIRCUIT_WORDS, type Circuit } from '@boiler/shared/contract/common';
import {
  outputSchema,
  sensorSchema,
  type Output,
  type Sensor,
} from '@boiler/shared/contract/status';
import { setpointRange } from '@boiler/shared/rules/ranges';
import type { ProbeReport } from './probeReport.ts';

type Row = [label: string, value: string];

const LABEL_WIDTH = 20;
const UNKNOWN = '—';

const OUTPUT_NAMES: Record<Output, string> = {
  feeder: 'Feeder',
  fan: 'Fan',
  igniter: 'Igniter',
  chPump: 'Heating pump',
  dhwPump: 'Hot water pump',
  mixer: 'Mixer pump',
};

const SENSOR_NAMES: Partial<Record<Sensor, string>> = {
  return: 'Return',
  bufferTop: 'Buffer, top',
  bufferBottom: 'Buffer, bottom',
  feeder: 'Feeder',
  flame: 'Flame chamber',
};
const sensorName = (sensor: Sensor) => SENSOR_NAMES[sensor] ?? sensor.replace('mixer', 'Circuit ');

const CONTROLS: [feature: Feature, label: string, rangeOf?: Circuit][] = [
  ['power', 'On and off'],
  ['boilerSet', 'Boiler setpoint', 'ch'],
  ['dhwSet', 'Hot water setpoint', 'dhw'],
  ['summer', 'Summer mode'],
  ['chSchedule', 'Heating schedule'],
  ['dhwSchedule', 'Hot water schedule'],
  ['clearAlarm', 'Clearing alarms'],
];

const amount = (value: number | null, unit: string) =>
  value === null ? UNKNOWN : `${value} ${unit}`;

const onOrOff = (on: boolean | undefined) => (on === undefined ? UNKNOWN : on ? 'on' : 'off');

function circuitText(tempC: number | null, setC: number | null, activeC: number | null): string {
  const setpoint = setC === null ? '' : `, set to ${setC} °C`;
  const inForce = activeC === null || activeC === setC ? '' : `, now aiming for ${activeC} °C`;
  return amount(tempC, '°C') + setpoint + inForce;
}

function statusRows({ snapshot, burnRateKgH }: ProbeReport): Row[] {
  const timers = snapshot.ownTimers.map((circuit) => CIRCUIT_WORDS[circuit].toLowerCase());
  return [
    ['Switched', onOrOff(snapshot.boilerOn)],
    ['Mode', snapshot.modeText ?? snapshot.mode],
    ['Control', snapshot.controlMode],
    ['Burner power', amount(snapshot.powerPct, '%')],
    ['Pellet level', amount(snapshot.pelletLevelPct, '%')],
    ['Burn rate', amount(burnRateKgH, 'kg/h')],
    ['Burnt today', amount(snapshot.burntKgToday, 'kg')],
    ['Its own timers', timers.join(', ') || 'none on'],
  ];
}

function temperatureRows({ snapshot }: ProbeReport): Row[] {
  return [
    ['Boiler', circuitText(snapshot.boilerTempC, snapshot.boilerSetC, snapshot.activeSetC)],
    ['Hot water', circuitText(snapshot.dhwTempC, snapshot.dhwSetC, snapshot.activeDhwSetC)],
    ['Flue gas', amount(snapshot.flueTempC, '°C')],
    ['Outdoor', amount(snapshot.outdoorTempC, '°C')],
    ['Room', amount(snapshot.roomTempC, '°C')],
    ...sensorSchema.options
      .filter((sensor) => sensor in snapshot.sensors)
      .map((sensor): Row => [sensorName(sensor), `${snapshot.sensors[sensor]} °C`]),
  ];
}

const outputRows = ({ snapshot }: ProbeReport) =>
  outputSchema.options.map((output): Row => [
    OUTPUT_NAMES[output],
    onOrOff(snapshot.outputs[output]),
  ]);

function alarmRows({ alarmsListed, alarms, pastAlarmCount }: ProbeReport): Row[] {
  if (!alarmsListed) return [['Active', 'not listed by the boiler']];
  return [
    ['Active', String(alarms.length || 'none')],
    ...alarms.map(({ code, text }): Row => [`Code ${code}`, text]),
    ['Past, in its log', String(pastAlarmCount || 'none')],
  ];
}

const controlRows = ({ capabilities }: ProbeReport) =>
  CONTROLS.map(([feature, label, circuit]): Row => {
    const reason = capabilities.unsupported[feature];
    if (reason) return [label, `no. ${UNSUPPORTED_REASONS[reason]}`];
    const range = circuit && setpointRange(capabilities, circuit);
    return [label, range ? `yes, ${range.min}–${range.max} °C` : 'yes'];
  });

const section = (title: string, rows: Row[]) =>
  [title, ...rows.map(([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`)].join('\n');

export function probeText(report: ProbeReport): string {
  const { model, firmware } = report;
  return [
    section(firmware ? `${model}, firmware ${firmware}` : model, statusRows(report)),
    section('Temperatures', temperatureRows(report)),
    section('Outputs', outputRows(report)),
    section('Alarms', alarmRows(report)),
    section('Can be set from the app', controlRows(report)),
  ].join('\n\n');
}
