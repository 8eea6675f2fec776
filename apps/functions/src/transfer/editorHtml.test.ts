import { convertTextToHtml } from '@waxwing/core/mail/mailHtml';
import { sanitizeMailHtml } from '@waxwing/core/mail/sanitizeMailHtml';
import { describe, expect, it } from 'vitest';
import { convertToEditorHtml } from './editorHtml';

describe('convertToEditorHtml', () => {
  it('leaves HTML that the editor wrote unchanged', () => {
    const html =
      '<h1>Plan</h1><p>One <b><i>two</i></b> &amp; <a href="https://khan.example/">three</a></p>' +
      '<ul><li>A</li><li>B</li></ul><ol><li>C</li></ol><blockquote><p>D</p><p>E</p></blockquote>';

    expect(convertToEditorHtml(sanitizeMailHtml(html))).toBe(html);
  });

  it('makes a paragraph of each line of plain text', () => {
    expect(convertToEditorHtml(convertTextToHtml('One\n\nTwo\n> Three'))).toBe(
      '<p>One</p><p></p><p>Two</p><blockquote><p>Three</p></blockquote>',
    );
  });

  it.each([
    ['nested blocks', '<div>One<div><br></div>\n<div>Two</div></div>', '<p>One</p><p></p><p>Two</p>'],
    ['emphasis across lines', '<strong>One<br>Two</strong>', '<p><b>One</b></p><p><b>Two</b></p>'],
    ['a table', '<table><tr><td>A</td><td>B</td></tr><tr><td>C</td></tr></table>', '<p>A B </p><p>C </p>'],
    ['preformatted text', '<pre>One\nTwo</pre>', '<p>One</p><p>Two</p>'],
    ['a style sheet', '<style>p{color:red}</style><p style="color:red">One</p>', '<p>One</p>'],
    ['a remote image', '<p>One<img src="https://khan.example/a.png"></p>', '<p>One</p>'],
  ])('flattens %s', (_title, html, expectedHtml) => {
    expect(convertToEditorHtml(sanitizeMailHtml(html))).toBe(expectedHtml);
  });
});
