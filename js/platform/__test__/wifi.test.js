import {once} from 'node:events';
import {createServer} from 'node:http';
import {createWifi} from '../wifi';

function createFakeWifiManager() {
  return {disconnect: jest.fn(), disconnectFromSSID: jest.fn(), forceWifiUsageWithOptions: jest.fn()};
}

test('removes the hotspot by SSID on iOS', async () => {
  const WifiManager = createFakeWifiManager();

  await createWifi({WifiManager, files: {}, os: 'ios'}).leave('MentraLive');

  expect(WifiManager.disconnectFromSSID).toHaveBeenCalledWith('MentraLive');
});

test('unbinds the process on Android even when disconnecting fails', async () => {
  const WifiManager = createFakeWifiManager();
  WifiManager.disconnect.mockRejectedValue(new Error('timeoutOccurred'));

  await expect(createWifi({WifiManager, files: {}, os: 'android'}).leave('MentraLive')).rejects.toThrow();
  expect(WifiManager.forceWifiUsageWithOptions).toHaveBeenCalledWith(false, {noInternet: true});
});

test('sends no Authorization header, and resolves for a 403', async () => {
  const server = createServer((request, response) => {
    response.writeHead(403, {Connection: 'close'}).end(JSON.stringify(request.headers));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/api/download`;

  const response = await createWifi({files: {}})
    .request({method: 'GET', url})
    .finally(() => server.close());

  expect(response.status).toBe(403);
  expect(response.body).toHaveProperty('host');
  expect(response.body).not.toHaveProperty('authorization');
});
