import { execFile } from 'node:child_process';

const ANSWER_WITHIN_MS = 2000;

/** Only systemd is asked. Anywhere else the answer is no, and the server confirms the time. */
export const isSystemClockSet = () =>
  new Promise<boolean>((resolve) => {
    const question = ['show', '--property=NTPSynchronized', '--value'];
    execFile('timedatectl', question, { timeout: ANSWER_WITHIN_MS }, (_failure, answer) =>
      resolve(answer.trim() === 'yes'),
    );
  });
