import { describe, expect, it } from 'vitest';
import { parseBoilerAddress } from './boilerAddress.ts';

describe('a typed address', () => {
  it.each([
    ['192.168.1.50', '192.168.1.50', 4321],
    [' 192.168.1.50/ ', '192.168.1.50', 4321],
    ['192.168.1.50:80', '192.168.1.50', 80],
    ['HTTP://boiler.local:8080/', 'boiler.local', 8080],
    ['boiler:8080', 'boiler', 8080],
    ['http://[fd00::5]:81', 'fd00::5', 81],
  ])('%s is %s, port %i', (url, host, port) => {
    expect(parseBoilerAddress({ url }, 4321)).toMatchObject({ host, port, path: [] });
  });

  it('can hold the login, which one given apart replaces', () => {
    const url = 'admin:p%40ss 100%@192.168.1.50';

    expect(parseBoilerAddress({ url }, 80)).toMatchObject({ user: 'admin', password: 'p@ss 100%' });
    expect(parseBoilerAddress({ url, password: 'other' }, 80).password).toBe('other');
  });

  it.each([
    ['', 'cannot be read'],
    ['http://admin:hunter2@', 'cannot be read'],
    ['admin:hunter2@boiler:99999', 'cannot be read'],
    ['admin:hunter2#@boiler', 'cannot be read'],
    ['https://admin:hunter2@boiler', 'plain HTTP'],
  ])('"%s" is refused without being repeated', (url, cause) => {
    const parse = () => parseBoilerAddress({ url }, 80);

    expect(parse).toThrow(cause);
    expect(parse).not.toThrow('hunter2');
  });
});
