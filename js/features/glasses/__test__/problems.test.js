import strings from '../../../base/i18n/strings/glasses';
import {PROBLEMS} from '../problems';

test.each(Object.keys(strings))('language %s describes exactly the known problems', (language) => {
  expect(Object.keys(strings[language].problems).sort()).toEqual(Object.keys(PROBLEMS).sort());
});
