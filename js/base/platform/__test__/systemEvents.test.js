import {createAppState} from '../appState';
import {createConnectivity} from '../connectivity';

test('connectivity drops repeated states and treats an unknown state as online', () => {
  const states = [{isConnected: null}, {isConnected: true}, {isConnected: false}, {isConnected: false}];
  const NetInfo = {configure() {}, addEventListener: (handler) => states.forEach(handler)};
  const listener = jest.fn();

  createConnectivity({NetInfo, apiUrl: 'http://127.0.0.1'}).subscribe(listener);

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test("appState ignores iOS's inactive state", () => {
  const AppState = {addEventListener: (_name, handler) => ['inactive', 'background', 'active'].forEach(handler)};
  const listener = jest.fn();

  createAppState({AppState}).subscribe(listener);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
