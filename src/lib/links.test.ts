import { findLinks, getLinkHost } from './links';

test.each([
  { text: 'See https://example.com/menu.', expectedUrls: ['https://example.com/menu'] },
  { text: '(Www.example.com)', expectedUrls: ['https://Www.example.com'] },
  { text: 'Https://example.com/a_(b)!', expectedUrls: ['https://example.com/a_(b)'] },
  { text: 'ftp://example.com, https:// and www...', expectedUrls: [] },
])('"$text" links to $expectedUrls', ({ text, expectedUrls }) => {
  expect(findLinks(text).map(({ url }) => url)).toEqual(expectedUrls);
});

test('the host of a link excludes its credentials', () => {
  expect(getLinkHost('https://bank.example@www.other.example:8443/')).toBe('other.example');
});
