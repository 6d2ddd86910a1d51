import { parseWebUrl } from '../../src/references/webUrl';

test.each([
  ['example.com', 'https://example.com'],
  ['  www.nmra.org/standards?page=2#top ', 'https://www.nmra.org/standards?page=2#top'],
  ['192.168.1.20:12080/panel', 'https://192.168.1.20:12080/panel'],
  ['märklin.de', 'https://märklin.de'],
  ['http://jmri:12080', 'http://jmri:12080'],
  ['HTTPS://Example.com/Manual', 'https://Example.com/Manual'],
  ['example.com/GP38 manual.pdf', 'https://example.com/GP38%20manual.pdf'],
])('parses %j as %s', (text, expectedUrl) => {
  expect(parseWebUrl(text)).toBe(expectedUrl);
});

test.each([
  '',
  'decoder',
  'two words.com',
  'https://',
  'http:/example.com',
  'ftp://example.com',
  'file:///manual.pdf',
  'javascript:alert(1.5)',
  'mailto:club@example.com',
  'club@example.com',
  'tel:555.1234',
  'com.example.app://open',
])('rejects %j', (text) => {
  expect(parseWebUrl(text)).toBeNull();
});
