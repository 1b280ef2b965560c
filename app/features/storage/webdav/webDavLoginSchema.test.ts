import { t } from '@/i18n';
import { webDavLoginSchema } from './webDavLoginSchema';

function parseLogin(fields) {
  return webDavLoginSchema.safeParse({ url: 'a.test', username: 'u', password: 'p', ...fields });
}

test.each([
  'https://files.firm.test/dav/',
  'files.firm.test/dav',
  '  files.firm.test/dav \n',
  'HTTPS://Files.Firm.test:443/dav',
  'https:// files. firm.test / dav /',
  'https//files.firm.test/dav',
  'https:/files.firm.test//dav',
  'davs://files.firm.test/dav',
  '\u200Bfiles.firm.test/dav?dir=/',
])('reads the address %j', (url) => {
  expect(parseLogin({ url }).data.url).toBe('https://files.firm.test/dav/');
});

describe.each([
  ['nas.local:5006', 'https://nas.local:5006/'],
  ['[fd00::1]:8443/dav', 'https://[fd00::1]:8443/dav/'],
  ['a.test/Case files', 'https://a.test/Case%20files/'],
  ['a.test/Case%20files', 'https://a.test/Case%20files/'],
  ['a.test/Case #12/100%', 'https://a.test/Case%20%2312/100%25/'],
  ['a.test/files/zoë@firm.test', 'https://a.test/files/zo%C3%AB%40firm.test/'],
])('the address %s', (typedUrl, url) => {
  test(`is read as ${url}`, () => expect(parseLogin({ url: typedUrl }).data.url).toBe(url));

  test('is unchanged by a second parse', () => expect(parseLogin({ url }).data.url).toBe(url));
});

test.each([
  [{ url: ' ' }, 'urlRequired'],
  [{ url: 'http://a.test' }, 'urlNotHttps'],
  [{ url: 'HTTP:/a.test' }, 'urlNotHttps'],
  [{ url: 'smb://a.test' }, 'urlNotHttps'],
  [{ url: 'https://' }, 'urlInvalid'],
  [{ url: 'my server' }, 'urlInvalid'],
  [{ url: 'a.test:99999' }, 'urlInvalid'],
  [{ url: 'https://user:secret@a.test' }, 'urlHasLogin'],
  [{ username: ' ' }, 'usernameRequired'],
  [{ username: 'a:b' }, 'usernameHasColon'],
  [{ password: '' }, 'passwordRequired'],
])('refuses %j with %s', (fields, messageKey) => {
  expect(parseLogin(fields).error.issues).toMatchObject([
    { path: Object.keys(fields), message: t(`storage.webDavForm.errors.${messageKey}`) },
  ]);
});

test('trims the username but not the password', () => {
  const { data } = parseLogin({ username: ' zoe ', password: ' secret ' });

  expect(data).toMatchObject({ username: 'zoe', password: ' secret ' });
});
