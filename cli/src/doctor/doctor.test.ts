import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  ECONET_SECRETS,
  FakeEconet,
} from '@boiler/controller/drivers/econet300/testing/fakeEconet';
import { sqliteFileIn } from '@boiler/server/db/database';
import { openMailbox } from '@boiler/server/mail/testing/mailbox';
import { backUp } from '@boiler/server/operations/backup';
import { TestServer } from '@boiler/server/testing/testServer';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { makeFolder } from '../dataFolder.ts';
import { examine, type DoctorFlags } from './doctor.ts';

function installation() {
  const root = mkdtempSync(join(tmpdir(), 'boiler-doctor-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  writeFileSync(join(root, 'index.html'), '');
  const dataDir = join(root, 'data');

  async function doctor(changes: Partial<DoctorFlags> = {}) {
    const lines: string[] = [];
    const flags = { host: '127.0.0.1', port: 0, logLevel: 'info', dataDir, ...changes };
    const healthy = await examine(flags, root, (line) => lines.push(line));
    return { healthy, text: lines.join('\n') };
  }
  return { root, dataDir, doctor };
}

describe('the doctor', () => {
  it('only warns before the first start, and makes nothing', async () => {
    const { root, doctor } = installation();
    const { healthy, text } = await doctor();
    expect(healthy).toBe(true);
    expect(text).toContain('! Database: there is none yet\n    boiler-monitor serve makes it.');
    expect(readdirSync(root)).toEqual(['index.html']);
  });

  it('ticks a running server that has mail and a backup', async () => {
    const { dataDir, doctor } = installation();
    const mailbox = await openMailbox();
    onTestFinished(mailbox.close);
    const { url, options } = await TestServer.start({ dataDir: makeFolder(dataDir, 'server') });
    await backUp(options, Date.now());

    const port = Number(new URL(url).port);
    const { text } = await doctor({ port, publicUrl: url, smtpUrl: mailbox.url });
    for (const check of [
      'Data folder',
      'Database',
      'Backups',
      'Server',
      'Public address',
      'Mail',
    ]) {
      expect(text).toContain(`✓ ${check}: `);
    }
    expect(mailbox.mails).toEqual([]);
  });

  it('crosses each fault, with a hint beneath, and goes on to the rest', async () => {
    const { dataDir, doctor } = installation();
    writeFileSync(sqliteFileIn(makeFolder(dataDir, 'server')), 'What a worn card left');
    const stranger = createServer((_, response) => response.end()).listen(0, '127.0.0.1');
    await once(stranger, 'listening');
    onTestFinished(() => stranger.close().closeAllConnections());

    const { port } = stranger.address() as AddressInfo;
    const { healthy, text } = await doctor({ port, publicUrl: 'boiler', smtpUrl: 'mail' });
    expect(healthy).toBe(false);
    expect(text).toMatch(/✗ Database: damaged .*\n {4}.*boiler-monitor restore/);
    expect(text).toMatch(/✗ Server: another program has port \d+\n {4}.*--port/);
    expect(text).toMatch(/✗ Public address: .*\n {4}PUBLIC_URL must look like/);
    expect(text).toMatch(/✗ Mail: .*\n {4}.*SMTP_URL/);
  });

  it('reads a boiler that is named, writes nothing to it and prints no secret', async () => {
    const { doctor } = installation();
    const boiler = await new FakeEconet().start();
    onTestFinished(() => boiler.stop());
    onTestFinished(() => void vi.unstubAllEnvs());
    const named = { driver: 'econet300', url: boiler.url } as const;

    vi.stubEnv('BOILER_USER', ECONET_SECRETS.user);
    vi.stubEnv('BOILER_PASSWORD', ECONET_SECRETS.password);
    const { text } = await doctor(named);
    expect(text).toContain('✓ Boiler: ecoMAX860P2-N answers');
    expect(text).not.toContain('marker');

    vi.stubEnv('BOILER_PASSWORD', 'another');
    expect((await doctor(named)).text).toMatch(/✗ Boiler: .*(login|password)/i);
    expect((await doctor({ url: boiler.url })).text).toContain('✗ Boiler: it takes both');
    expect(boiler.writes).toEqual([]);
  });
});
