export interface Finding {
  verdict: 'ok' | 'warning' | 'failed';
  text: string;
  /** What to do about it. */
  hint?: string;
}

export interface Check {
  name: string;
  run(): Finding | Promise<Finding>;
  /** Shown when `run` throws, beneath the error's own message. */
  hint: string;
}

export const fine = (text: string): Finding => ({ verdict: 'ok', text });
export const warn = (text: string, hint: string): Finding => ({ verdict: 'warning', text, hint });
export const fail = (text: string, hint: string): Finding => ({ verdict: 'failed', text, hint });
