import { describe, expect, it } from 'vitest';
import { countTrackers, containsRemoteImage } from '../mailHtml';
import { sanitizeMailHtml } from '../sanitizeMailHtml';

const IMAGE = '<img src="https://a.example/a.png" width="300">';

function buildStyledImage(style: string): string {
  return `<img src="https://a.example/a.png" style="${style}">`;
}

function isImageKept(html: string): boolean {
  return containsRemoteImage(sanitizeMailHtml(html));
}

describe('a remote image is removed', () => {
  it.each([
    'width:0.5px',
    'height:1pt',
    'width:.0104in',
    'max-height:0em',
    'opacity:0.0',
    'opacity:.01',
    'visibility:collapse',
    'transform:scale(0)',
    'position:absolute;left:-9999px',
    'display:/**/none',
  ])('with the style %s', (style) => {
    expect(isImageKept(buildStyledImage(style))).toBe(false);
  });

  it.each([
    ['its hidden attribute', '<img src="https://a.example/a.png" hidden>'],
    ['an ancestor’s style', `<div style="display:none"><p><b>${IMAGE}</b></p></div>`],
    ['an ancestor that clips it', `<div style="max-height:0;overflow:hidden">${IMAGE}</div>`],
    ['a rule for a class', `<style>p{margin:0} .a, .b{display:none}</style><p class="c b">${IMAGE}</p>`],
    ['a rule for an id', `<style>p#a{opacity:0}</style><p id="a">${IMAGE}</p>`],
  ])('when %s hides it', (_name, html) => {
    expect(isImageKept(html)).toBe(false);
  });

  it.each([
    'https://a.example/track/open.php?u=1',
    'https://a.example/e3t/Cto/abc',
    'https://a.example/tr/op/abc',
    'https://a.r.eu-west-1.awstrack.me/I0/abc',
    'https://a.example/pub/as?_ri_=abc',
    'https://a.example/servlet/servlet.ImageServer?oid=00D1&amp;esid=0181',
    'https://a.example/ocimage/abc',
    'https://a.example/tmid_a/abc',
  ])('at %s, whatever its size', (url) => {
    expect(isImageKept(`<img src="${url}" width="300">`)).toBe(false);
  });

  it.each([
    'https://a.example/o/abc',
    'https://a.example/mail/opened?id=7',
    'https://a.example/track.png?id=7',
    'https://a.example/optiext/optiextension.dll?ID=abc',
    'https://a.example/gp/r.html?T=O',
    'https://a.example/img/5e1a2b3c4d5e6f7a8b9c0d1eabcde.1f2/9a8b7c6d.gif',
    'https://a.example/logo?email=maya%40alder.example',
  ])('at %s without a size or a description', (url) => {
    expect(isImageKept(`<img src="${url}" alt="">`)).toBe(false);
  });
});

it('judges each of two equal images by its own ancestors', () => {
  expect(countTrackers(sanitizeMailHtml(`${IMAGE}<div hidden>${IMAGE}</div>${IMAGE}`))).toBe(1);
});

describe('a remote image is kept', () => {
  it.each([
    ['without a size', '<img src="https://track.example/images/opening.png">'],
    ['at a likely tracking path with a size', '<img src="https://a.example/track/cover" width="300">'],
    ['at a likely tracking path with a description', '<img src="https://a.example/o/a" alt="Logo">'],
    [
      'as a picture file in a likely tracking directory',
      '<img src="https://a.example/o/logo.png?alt=media">',
    ],
    [
      'as a Salesforce document',
      '<img src="https://a.example/servlet/servlet.ImageServer?oid=00D1&amp;id=0151">',
    ],
    ['when it is translucent', buildStyledImage('opacity:0.5')],
    ['after a hidden element', `<div style="display:none">Preview</div>${IMAGE}`],
    ['in a cell that grows to fit it', `<table><tr><td style="width:1px">${IMAGE}</td></tr></table>`],
    [
      'in a phone layout that a media query shows',
      `<style>@media (max-width:600px){.phone{display:block!important}}</style>
      <div class="phone" style="display:none">${IMAGE}</div>`,
    ],
    [
      'in a layout that only a media query hides',
      `<style>@media (max-width:600px){.wide{display:none}}</style><div class="wide">${IMAGE}</div>`,
    ],
  ])('%s', (_name, html) => {
    expect(isImageKept(html)).toBe(true);
  });
});
