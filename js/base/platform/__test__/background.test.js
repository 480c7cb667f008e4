import EventEmitter from 'eventemitter3';
import {createMemoryPlatform} from '../../../../dev/platform/createMemoryPlatform';
import {createBackground} from '../background';

const NOTIFICATION = {title: 'Uploading', message: '1 MB of 2 MB', fraction: 0.5};

/** react-native-background-actions as on Android: the task starts later than `start` resolves. */
function createFakeService() {
  const service = Object.assign(new EventEmitter(), {
    state: 'stopped',
    startCount: 0,
    isRunning: () => service.state !== 'stopped',
    updateNotification: async (options) => (service.options = options),
    async start(runTask, options) {
      Object.assign(service, {options, state: 'starting', startCount: service.startCount + 1});
      setTimeout(() => {
        service.state = 'running';
        runTask();
      });
    },
    async stop() {
      if (service.state === 'starting') {
        throw new Error('service was stopped before it called startForeground');
      }
      service.state = 'stopped';
    },
  });
  return service;
}

function setUp() {
  const {files} = createMemoryPlatform();
  const service = createFakeService();
  const requests = [];
  class ExpoFile {
    constructor(uri) {
      this.name = uri.replace('memory://', '');
    }
    async upload(url, options) {
      requests.push({url, ...options, text: await files.readText(this.name)});
      return {status: 200, body: '{}', headers: {}};
    }
  }
  files.copyRemainder = async ({sourceName, targetName, start}) =>
    files.writeText(targetName, (await files.readText(sourceName)).slice(start));
  const background = createBackground({BackgroundService: service, ExpoFile, files, os: 'ios'});
  return {background, service, files, requests};
}

test('a task that ends at once is stopped only after it has started', async () => {
  const {background, service} = setUp();
  const start = background.runTask(NOTIFICATION);
  await Promise.resolve();

  await Promise.all([start, background.stopTask()]);

  expect(service).toMatchObject({state: 'stopped', startCount: 1});
});

test('progress updates the running task', async () => {
  const {background, service} = setUp();
  await background.runTask(NOTIFICATION);

  await background.runTask({...NOTIFICATION, fraction: 0.75});

  expect(service).toMatchObject({startCount: 1, options: {progressBar: {max: 100, value: 75}}});
});

test('a task that the system ended is started again by the next progress', async () => {
  const {background, service} = setUp();
  await background.runTask(NOTIFICATION);
  service.emit('expiration');

  await background.runTask(NOTIFICATION);

  expect(service.startCount).toBe(2);
});

test('uploadRemainder sends the rest of the file in a background session, and leaves no copy', async () => {
  const {background, files, requests} = setUp();
  await files.writeText('videos/a.mp4', 'abcdefgh');

  await background.uploadRemainder({name: 'videos/a.mp4', start: 3, url: 'url', headers: {'Upload-Offset': 3}});

  expect(requests).toMatchObject([
    {text: 'defgh', httpMethod: 'PUT', sessionType: 'background', headers: {'Upload-Offset': '3'}},
  ]);
  expect(await files.list('videos')).toEqual(['videos/a.mp4']);
});
