import {waitFor} from '@testing-library/react-native';
import {startServices} from '../../dev/testing/renderApp';
import {setLanguage} from '../features/settings/preferencesSlice';

const startWithDamagedEntry = (storageKey) =>
  startServices({prepare: (_backend, platform) => platform.storage.setItem(storageKey, '{"tok')});

describe.each(['session.v1', 'preferences.v1', 'sopDrafts.v1', 'sopDrafts.v2'])(
  'when the stored entry %s is damaged',
  (storageKey) => {
    test('the error is reported', async () => {
      const {platform} = await startWithDamagedEntry(storageKey);

      expect(platform.controls.outputs.errors).toMatchObject([{name: 'SyntaxError'}]);
    });

    test('later changes are stored', async () => {
      const {services, platform} = await startWithDamagedEntry(storageKey);

      services.store.dispatch(setLanguage('fr'));

      await waitFor(async () => expect(await platform.storage.getItem('preferences.v1')).toBe('{"language":"fr"}'));
    });
  },
);
