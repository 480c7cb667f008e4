import {createBluetooth} from '../bluetooth';

const PROFILE = {serviceUuid: 'service', notifyUuids: ['notify', 'write'], writeUuid: 'write', mtu: 512};

function createFakeLibrary() {
  const createCharacteristic = (uuid, isNotifiable) => ({uuid, isNotifiable, monitor: jest.fn(() => ({remove() {}}))});
  const characteristics = [
    createCharacteristic('notify', true),
    createCharacteristic('write', false),
    createCharacteristic('audio', true),
  ];
  const device = {
    onDisconnected: () => ({remove() {}}),
    discoverAllServicesAndCharacteristics: jest.fn(async () => {}),
    requestMTU: jest.fn(async () => {}),
    characteristicsForService: async () => characteristics,
    writeCharacteristicWithResponseForService: jest.fn(async () => {}),
    isConnected: async () => true,
    cancelConnection: jest.fn(async () => {}),
  };
  const manager = {connectToDevice: async () => device, startDeviceScan: jest.fn(async () => {})};
  const library = {
    BleManager: jest.fn(() => manager),
    BleErrorCode: {LocationServicesDisabled: 601},
    ScanMode: {LowLatency: 2},
  };
  return {library, manager, device, characteristics, bluetooth: createBluetooth({library})};
}

test('creates no manager until Bluetooth is used', () => {
  expect(createFakeLibrary().library.BleManager).not.toHaveBeenCalled();
});

test('reports an advertisement with its manufacturer data as bytes', () => {
  const {bluetooth, manager} = createFakeLibrary();
  const onAdvertisement = jest.fn();
  bluetooth.startScan(onAdvertisement, jest.fn());

  manager.startDeviceScan.mock.calls[0][2](null, {id: 'a', localName: 'Xy_A', manufacturerData: 'Irg='});

  expect(onAdvertisement).toHaveBeenCalledWith({id: 'a', name: 'Xy_A', manufacturerData: Uint8Array.of(0x22, 0xb8)});
});

test('subscribes only to the requested characteristics that can notify', async () => {
  const {bluetooth, characteristics} = createFakeLibrary();

  await bluetooth.connect('a', PROFILE);

  expect(characteristics.map(({monitor}) => monitor.mock.calls.length)).toEqual([1, 0, 0]);
});

test('converts between bytes and Base64 in both directions', async () => {
  const {bluetooth, device, characteristics} = createFakeLibrary();
  const onData = jest.fn();
  const link = await bluetooth.connect('a', {...PROFILE, onData});

  await link.write(Uint8Array.of(0x23, 0x23));
  characteristics[0].monitor.mock.calls[0][0](null, {value: 'JCQ='});

  expect(device.writeCharacteristicWithResponseForService).toHaveBeenCalledWith('service', 'write', 'IyM=');
  expect(onData).toHaveBeenCalledWith(Uint8Array.of(0x24, 0x24));
});

test('subscribes although the MTU request fails', async () => {
  const {bluetooth, device, characteristics} = createFakeLibrary();
  device.requestMTU.mockRejectedValue(new Error('MTU change failed'));

  await bluetooth.connect('a', PROFILE);

  expect(characteristics[0].monitor).toHaveBeenCalled();
});

test('closes the link when service discovery fails', async () => {
  const {bluetooth, device} = createFakeLibrary();
  device.discoverAllServicesAndCharacteristics.mockRejectedValue(new Error('discovery failed'));

  await expect(bluetooth.connect('a', PROFILE)).rejects.toThrow('discovery failed');
  expect(device.cancelConnection).toHaveBeenCalled();
});

test('scans in low-latency mode', () => {
  const {bluetooth, manager} = createFakeLibrary();

  bluetooth.startScan(jest.fn(), jest.fn());

  expect(manager.startDeviceScan.mock.calls[0][1].scanMode).toBe(2);
});

test("reports iOS's removed pairing information as a stale pairing", async () => {
  const {bluetooth, manager} = createFakeLibrary();
  manager.connectToDevice = () => Promise.reject(Object.assign(new Error('connection failed'), {iosErrorCode: 14}));

  await expect(bluetooth.connect('a', PROFILE)).rejects.toMatchObject({code: 'stale_pairing'});
});
