import {parseLink} from '../parseLink';

test.each([
  ['stepwright://sign-in/a-B_1', 'SignInLink'],
  ['https://sop.example.com/a/a-B_1', 'SignInLink'],
  ['stepwright://invite/a-B_1', 'Invite'],
  ['https://sop.example.com/i/a-B_1/?utm_source=chat', 'Invite'],
])('%s opens %s with its token', (url, name) => {
  expect(parseLink(url)).toEqual({name, params: {token: 'a-B_1'}});
});

test.each([null, 'stepwright://invite/', 'stepwright://invite/../me', 'https://sop.example.com/s/a-B_1'])(
  '%s opens nothing',
  (url) => {
    expect(parseLink(url)).toBeNull();
  },
);
