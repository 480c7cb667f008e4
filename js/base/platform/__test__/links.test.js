import {createLinks} from '../links';

function subscribeToLinks() {
  const subscription = {remove: jest.fn()};
  const Linking = {addEventListener: jest.fn(() => subscription)};
  const listener = jest.fn();
  const unsubscribe = createLinks({Linking}).subscribe(listener);
  return {emitEvent: Linking.addEventListener.mock.lastCall[1], listener, unsubscribe, subscription};
}

test('the listener receives the URL of an event', () => {
  const {emitEvent, listener} = subscribeToLinks();

  emitEvent({url: 'stepwright://invite/token'});

  expect(listener).toHaveBeenCalledWith('stepwright://invite/token');
});

test('unsubscribing removes the native subscription', () => {
  const {unsubscribe, subscription} = subscribeToLinks();

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
