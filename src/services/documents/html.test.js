import { html } from './html';
import { renderDocument } from './renderDocument';

describe('html', () => {
  it('escapes markup and quotes in a value', () => {
    expect(String(html`${`<a href="x">'&`}`)).toBe('&lt;a href=&quot;x&quot;&gt;&#39;&amp;');
  });

  it('joins nested fragments without escaping them twice', () => {
    const fragments = ['a&b', 'c'].map((text) => html`<b>${text}</b>`);

    expect(String(html`<p>${fragments}</p>`)).toBe('<p><b>a&amp;b</b><b>c</b></p>');
  });

  it('renders zero but not null, undefined or false', () => {
    expect(String(html`${[0, null, undefined, false]}`)).toBe('0');
  });
});

describe('renderDocument', () => {
  it('escapes the title', () => {
    const page = renderDocument({ title: '</title>', language: 'en', body: html`` });

    expect(page).toContain('<title>&lt;/title&gt;</title>');
  });
});
