import { describe, expect, it } from 'vitest';
import { TestClient } from '../testing/testClient.ts';
import { startHousehold, TestServer } from '../testing/testServer.ts';

describe('metrics', () => {
  it('are not served by default', async () => {
    const server = await TestServer.start();
    expect((await server.anonymous.get('/metrics')).status).toBe(404);
  });

  it('go to the holder of the token alone, and name no device', async () => {
    const { server, owner, path, device } = await startHousehold({ metricsToken: 'a-long-secret' });
    await owner.get(`${path}/status`);
    expect((await server.anonymous.get('/metrics')).status).toBe(401);
    expect((await owner.get('/metrics')).status).toBe(401);

    const text = await new TestClient(server, 'a-long-secret').read('/metrics');
    expect(text.split('\n')).toEqual(
      expect.arrayContaining([
        'boiler_reports_stored_total 1',
        'boiler_devices 1',
        'boiler_open_sockets{peer="controller"} 1',
        'boiler_http_request_duration_seconds_count{method="GET",route="/devices/:id/status",status="200"} 1',
      ]),
    );
    expect(text).not.toContain(device.id);
  });
});
