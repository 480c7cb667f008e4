import {once} from 'node:events';
import {createServer} from 'node:http';
import {createWifi} from '../wifi';

function createFakeWifiManager() {
  return {
    connectToProtectedWifiSSID: jest.fn(),
    disconnect: jest.fn(),
    disconnectFromSSID: jest.fn(),
    isRemoveWifiNetwork: jest.fn(),
    forceWifiUsageWithOptions: jest.fn(async () => {}),
  };
}

test('removes the hotspot by SSID on iOS', async () => {
  const WifiManager = createFakeWifiManager();

  await createWifi({WifiManager, files: {}, os: 'ios'}).leave('MentraLive');

  expect(WifiManager.disconnectFromSSID).toHaveBeenCalledWith('MentraLive');
});

test('unbinds the process on Android even when disconnecting fails', async () => {
  const WifiManager = createFakeWifiManager();
  WifiManager.disconnect.mockRejectedValue(new Error('timeoutOccurred'));

  await expect(
    createWifi({WifiManager, files: {}, os: 'android', osVersion: 34}).leave('MentraLive'),
  ).rejects.toThrow();
  expect(WifiManager.forceWifiUsageWithOptions).toHaveBeenCalledWith(false, {noInternet: true});
});

test('binds the process to the hotspot on Android 9', async () => {
  const WifiManager = createFakeWifiManager();

  await createWifi({WifiManager, files: {}, os: 'android', osVersion: 28}).join({ssid: 'MentraLive', password: 'p'});

  expect(WifiManager.forceWifiUsageWithOptions).toHaveBeenCalledWith(true, {noInternet: true});
});

test('removes only the saved hotspot on Android 9', async () => {
  const WifiManager = createFakeWifiManager();

  await createWifi({WifiManager, files: {}, os: 'android', osVersion: 28}).leave('MentraLive');

  expect(WifiManager.isRemoveWifiNetwork).toHaveBeenCalledWith('MentraLive');
  expect(WifiManager.disconnect).not.toHaveBeenCalled();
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
