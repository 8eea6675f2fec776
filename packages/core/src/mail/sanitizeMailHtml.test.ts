import { describe, expect, it, vi } from 'vitest';
import { countTrackers } from './mailHtml';
import { sanitizeMailHtml } from './sanitizeMailHtml';

describe('sanitizeMailHtml', () => {
  it.each([
    ['a script', '<script>run()</script>Hi', 'Hi'],
    ['an event handler', '<p onclick="run()">Hi</p>', '<p>Hi</p>'],
    ['a javascript link', '<a href=" javascript:run()">Hi</a>', '<a>Hi</a>'],
    ['a link into the app', '<a href="waxwing://settings">Hi</a>', '<a>Hi</a>'],
    ['a form', '<form action="https://a.example"><input name="password">Hi</form>', 'Hi'],
    ['a frame', '<iframe src="https://a.example"></iframe>Hi', 'Hi'],
    ['a redirect', '<meta http-equiv="refresh" content="0;url=https://a.example">Hi', 'Hi'],
    ['a linked style sheet', '<link rel="stylesheet" href="https://a.example/a.css">Hi', 'Hi'],
    ['SVG', '<svg><image href="https://a.example/a.png"/></svg>Hi', 'Hi'],
    ['an SVG data URL', '<img src="data:image/svg+xml,a" alt="Hi">', '<img alt="Hi" />'],
    ['srcset', '<img srcset="https://a.example/a.png 2x" alt="Hi">', '<img alt="Hi" />'],
    ['a background attribute', '<table background="https://a.example/a.png"></table>', '<table></table>'],
    [
      'a CSS image',
      '<p style="color:red;background:url(https://a.example)">Hi</p>',
      '<p style="color:red;">Hi</p>',
    ],
    [
      'an escaped CSS image',
      '<p style="color:red;background:\\75rl(a.png)">Hi</p>',
      '<p style="color:red;">Hi</p>',
    ],
    [
      'a CSS import',
      '<style>@import "https://a.example";p{color:red}</style>',
      '<style> p{color:red}</style>',
    ],
    [
      'a CSS import with a semicolon in its URL',
      `<style>@import url('https://a.example/?weights=400;700');p{color:red}</style>`,
      '<style> p{color:red}</style>',
    ],
    [
      'a CSS image with a semicolon in its URL',
      `<p style="background:url('data:image/png;base64,AA');color:red">Hi</p>`,
      '<p style=";color:red">Hi</p>',
    ],
    ['the fallback for frames', '<noframes><p>No frames</p></noframes>Hi', 'Hi'],
    ['a null character', 'bank\0.example', 'bank.example'],
    ['the tags of a cell outside a table', '<td>Hi</td>', 'Hi'],
    ['markup inside a style sheet', '<style>p{color:red}<img src=a></style>', '<style>p{color:red}</style>'],
  ])('removes %s', (_name, html, expected) => {
    expect(sanitizeMailHtml(html)).toBe(expected);
  });

  it('keeps a table layout with its colours', () => {
    const html =
      '<table bgcolor="#eeeeee" cellpadding="4"><tr><td align="right" style="color:#333">9</td></tr></table>';

    expect(sanitizeMailHtml(html)).toBe(html);
  });

  it('lets a fixed-width table shrink to the screen', () => {
    expect(sanitizeMailHtml('<table width="600"></table>')).toBe(
      '<table style="width:100%;max-width:600px;"></table>',
    );
  });

  it('puts the source of an image first', () => {
    expect(sanitizeMailHtml('<IMG alt=Logo SRC=https://a.example/logo.png>')).toBe(
      '<img src="https://a.example/logo.png" alt="Logo" />',
    );
  });

  it.each([
    ['one pixel wide', '<img src="https://a.example/a.gif" width="1" height="1">'],
    ['sized by CSS', '<img src="https://a.example/a.gif" style="height:1px !important">'],
    ['hidden', '<img src="https://a.example/a.gif" style="display: none">'],
    ['at a tracking path with a line break', '<img src="https://a.example/wf/op&#10;en?id=7">'],
    ['at a tracking path', '<img src="https://a.example/wf/open?id=7">'],
  ])('replaces an image that is %s with a tracker mark', (_name, html) => {
    const sanitized = sanitizeMailHtml(html);

    expect([sanitized.includes('a.example'), countTrackers(sanitized)]).toEqual([false, 1]);
  });

  it('does not treat a thin border as a tracking pixel', () => {
    expect(
      countTrackers(
        sanitizeMailHtml('<img src="https://a.example/a.png" style="border-width:0;line-height:0">'),
      ),
    ).toBe(0);
  });

  it('closes the open elements and reports it when the nesting exceeds 1,000', () => {
    const onDepthLimit = vi.fn();

    const sanitized = sanitizeMailHtml(`${'<b>'.repeat(1001)}Lost`, onDepthLimit);

    expect(sanitized).toBe('<b>'.repeat(1000) + '</b>'.repeat(1000));
    expect(onDepthLimit).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['paragraphs', '<p>a<p>b', '<p>a</p><p>b</p>'],
    ['list items', '<ul><li>a<li>b</ul>', '<ul><li>a</li><li>b</li></ul>'],
    ['rows', '<table><tr><td>a<tr><td>b</table>', '<table><tr><td>a</td></tr><tr><td>b</td></tr></table>'],
    ['an element in a cell', '<table><td><b>a<td>b</table>', '<table><td><b>a</b></td><td>b</td></table>'],
    ['a div in a list item', '<li><div>a<li>b', '<li><div>a</div></li><li>b</li>'],
    ['a table outside a cell', '<table><div><table>', '<table><div></div></table><table></table>'],
  ])('adds the omitted end tags of %s', (_name, html, expected) => {
    expect(sanitizeMailHtml(html)).toBe(expected);
  });

  it('keeps every row when each cell leaves an element open', () => {
    expect(sanitizeMailHtml(`<table>${'<tr><td><font>a'.repeat(1000)}Last`)).toContain('Last');
  });

  it('keeps a style sheet to its media', () => {
    expect(sanitizeMailHtml('<style media="print">p{display:none}</style>')).toBe(
      '<style>@media print{p{display:none}}</style>',
    );
  });

  it('ignores an end tag that would reach out of a table', () => {
    expect(sanitizeMailHtml('<div><table><tr><td>a</div>b')).toBe(
      '<div><table><tr><td>ab</td></tr></table></div>',
    );
  });

  it('keeps the text after SVG with a self-closed title', () => {
    expect(sanitizeMailHtml('<svg><title/></svg>Hi')).toBe('Hi');
  });

  it('uses the first of a repeated attribute, as a browser does', () => {
    expect(sanitizeMailHtml('<a href="https://a.example" HREF="https://b.example">Hi</a>')).toBe(
      '<a href="https://a.example">Hi</a>',
    );
  });

  it('gives an attribute without a value none from the previous tag', () => {
    expect(sanitizeMailHtml('<img alt="Logo"><img alt>')).toBe('<img alt="Logo" /><img alt="" />');
  });

  it('ignores the attributes after the first 200', () => {
    expect(sanitizeMailHtml(`<p ${'a '.repeat(199)}id="last" class="ignored">`)).toBe('<p id="last"></p>');
  });

  it('writes no end tag for a start tag that is cut off', () => {
    expect(sanitizeMailHtml('<p>Hi<a href="https://a.example')).toBe('<p>Hi</p>');
  });

  it('changes nothing in its own output', () => {
    const sanitized = sanitizeMailHtml(
      '<style>a{width:600px}</style><div style="width:500px">A &amp; B<a href="https://a.example/?a=1&b=2">x</a></div>',
    );

    expect(sanitizeMailHtml(sanitized)).toBe(sanitized);
  });
});
