import { markup } from '../../src/reports/engine/html';

test('escapes text in element content', () => {
  expect(String(markup`<p>${'L<oad> & "Co"'}</p>`)).toBe(
    '<p>L&#60;oad&#62; &#38; &#34;Co&#34;</p>',
  );
});

test('escapes both kinds of quote in an attribute', () => {
  expect(String(markup`<p title="${`"'`}">`)).toBe('<p title="&#34;&#39;">');
});

test('does not escape nested markup a second time', () => {
  const items = ['A&B', 'C'].map((text) => markup`<li>${text}</li>`);

  expect(String(markup`<ul>${items}</ul>`)).toBe('<ul><li>A&#38;B</li><li>C</li></ul>');
});
