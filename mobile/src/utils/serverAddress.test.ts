import { serverAddressSchema } from './serverAddress';

test.each([
  ['boiler.example.com', 'https://boiler.example.com'],
  [' HTTPS://Boiler.Example.com/boiler/1/status ', 'https://boiler.example.com'],
  ['boiler.example.com:8443', 'https://boiler.example.com:8443'],
  ['http://192.168.1.20:8480', 'http://192.168.1.20:8480'],
  ['http://boiler.local', 'http://boiler.local'],
])('"%s" is %s', (typed, origin) => expect(serverAddressSchema.parse(typed)).toBe(origin));

test.each([
  ['', /Enter an address/],
  ['my server', /Enter an address/],
  ['owner@example.com', /Enter an address/],
  ['ftp://example.com', /Enter an address/],
  ['http://boiler.example.com', /Use https/],
  ['http://192.168.1.20.example.com', /Use https/],
])('"%s" is refused', (typed, reason) => {
  expect(serverAddressSchema.safeParse(typed).error?.issues[0]?.message).toMatch(reason);
});
