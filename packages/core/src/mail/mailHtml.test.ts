import { describe, expect, it } from 'vitest';
import { convertTextToHtml, createSnippet, getHtmlText, hasFoldableQuote } from './mailHtml';

describe('convertTextToHtml', () => {
  it('keeps markup as text', () => {
    expect(getHtmlText(convertTextToHtml('<b>1 & 2</b>'))).toBe('<b>1 & 2</b>');
  });

  it('links a URL without the full stop after it', () => {
    expect(convertTextToHtml('See https://a.example/b.')).toContain(
      '<a href="https://a.example/b">https://a.example/b</a>.',
    );
  });
});

describe('createSnippet', () => {
  it('omits the style sheet', () => {
    expect(createSnippet('<style>p{color:red}</style><p>Yes</p><p>please</p>')).toBe('Yes please');
  });

  it('omits the quoted message', () => {
    expect(createSnippet('<p>Yes</p><div class="gmail_quote">Lunch?</div>')).toBe('Yes');
  });

  it('leaves out a long style sheet', () => {
    expect(createSnippet(`<style>${'p{color:red}'.repeat(1000)}</style><p>Hello</p>`)).toBe('Hello');
  });

  it('finds text after a long run of layout markup', () => {
    expect(createSnippet(`${'<div></div>'.repeat(2000)}<p>Hello</p>`)).toBe('Hello');
  });
});

describe('hasFoldableQuote', () => {
  it('is true for a plain-text reply', () => {
    expect(hasFoldableQuote(convertTextToHtml('Yes\n\n> Lunch?'))).toBe(true);
  });

  it('is true for a reply from desktop Outlook', () => {
    const headerStyle = 'border:none;border-top:solid #E1E1E1 1.0pt;padding:3.0pt 0cm 0cm 0cm';

    expect(hasFoldableQuote(`<p>Yes</p><div style="${headerStyle}">From: Maya</div><p>Lunch?</p>`)).toBe(
      true,
    );
  });

  it('is false when folding would leave nothing', () => {
    expect(hasFoldableQuote('<blockquote type="cite">Lunch?</blockquote>')).toBe(false);
  });
});
