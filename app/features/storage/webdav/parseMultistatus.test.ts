import { parseMultistatus } from './parseMultistatus';

const DIRECTORY_URL = 'https://firm.test/dav/Cas%C3%A9s/';

// Apache's form: several prefixes for one namespace, and a 404 block for absent properties.
function buildResponse(href, { isDirectory = false } = {}) {
  const properties = isDirectory
    ? '<lp1:resourcetype><D:collection/></lp1:resourcetype>'
    : '<lp1:resourcetype/><lp1:getcontentlength>12</lp1:getcontentlength>';
  return `<D:response xmlns:lp1="DAV:" xmlns:g0="DAV:"><D:href>${href}</D:href>
    <D:propstat><D:prop><g0:getcontentlength>99</g0:getcontentlength></D:prop>
    <D:status>HTTP/1.1 404 Not Found</D:status></D:propstat>
    <D:propstat><D:prop>${properties}
    <lp1:getlastmodified>Tue, 14 Apr 2026 12:00:00 GMT</lp1:getlastmodified></D:prop>
    <D:status>HTTP/1.1 200 OK</D:status></D:propstat></D:response>`;
}

function buildMultistatus(...responses) {
  return `<?xml version="1.0"?><D:multistatus xmlns:D="DAV:">${responses.join('\n')}</D:multistatus>`;
}

async function parseEntries(...hrefs) {
  const xml = buildMultistatus(...hrefs.map((href) => buildResponse(href)));
  return (await parseMultistatus(xml, DIRECTORY_URL)).entries;
}

test('reads successful properties and omits the directory itself, wherever it is listed', async () => {
  const xml = buildMultistatus(
    buildResponse('/dav/Cas%c3%a9s/Doe.txt'),
    buildResponse('/dav/cas%c3%a9s', { isDirectory: true }),
    buildResponse('/dav/Cas%c3%a9s/Exhibits', { isDirectory: true }),
  );
  const modifiedTime = Date.UTC(2026, 3, 14, 12);

  expect(await parseMultistatus(xml, DIRECTORY_URL)).toEqual({
    isDirectory: true,
    entries: [
      { id: '/dav/Cas%c3%a9s/Doe.txt', name: 'Doe.txt', kind: 'file', size: 12, modifiedTime },
      {
        id: '/dav/Cas%c3%a9s/Exhibits/',
        name: 'Exhibits',
        kind: 'directory',
        size: null,
        modifiedTime,
      },
    ],
  });
});

test.each([
  ['A&amp;B+C%20%2520.txt', 'A&B+C %20.txt'],
  ['O&#39;Brien&#x26;Co.txt', "O'Brien&Co.txt"],
  ['&amp;amp;.txt', '&amp;.txt'],
  ['100%.txt', '100%.txt'],
  ['Exhibit #7?.pdf', 'Exhibit #7?.pdf'],
])('decodes the href %s once', async (href, expectedName) => {
  expect(await parseEntries(href)).toMatchObject([{ name: expectedName }]);
});

test('escapes what the server left unescaped, and nothing twice', async () => {
  expect(await parseEntries('é [1]%20#5%.txt')).toMatchObject([
    { id: '/dav/Cas%C3%A9s/%C3%A9%20%5B1%5D%20%235%25.txt' },
  ]);
});

test('keeps only the path of a full URL', async () => {
  expect(await parseEntries('http://internal:8080/dav/Cas%C3%A9s/Doe.txt')).toMatchObject([
    { id: '/dav/Cas%C3%A9s/Doe.txt' },
  ]);
});

test('omits entries that are not direct children', async () => {
  expect(await parseEntries('/other/Doe.txt', 'Deep/Doe.txt', '..', '/dav/')).toEqual([]);
});

test('refuses a reply that is truncated', async () => {
  const xml = buildMultistatus(buildResponse('A.txt'), buildResponse('B.txt')).slice(0, -40);

  await expect(parseMultistatus(xml, DIRECTORY_URL)).rejects.toMatchObject({ reason: 'notWebDav' });
});
