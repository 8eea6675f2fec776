import { describe, expect, it } from 'vitest';
import { checkWebLink } from './links';

function checkLink(url: string, text: string): ReturnType<typeof checkWebLink> {
  return checkWebLink(`<a href="${url}">${text}</a>`, url);
}

describe('checkWebLink', () => {
  it.each(['https://bank.com/login', 'www.bank.com', 'Sign in at <b>bank.com</b>.'])(
    'reports the other host that "%s" names',
    (text) => {
      expect(checkLink('https://evil.example/a', text).claimedHost).toMatch(/^(www\.)?bank\.com$/);
    },
  );

  it.each(['Sign in', 'report.pdf', 'www.bank.com', 'Write to help@other.com'])(
    'accepts the text "%s"',
    (text) => {
      expect(checkLink('https://login.bank.com/a', text).claimedHost).toBeNull();
    },
  );

  it.each([
    ['an invisible character', 'bank.\u2060com'],
    ['a full-width full stop', 'bank\uff0ecom'],
    ['hidden text', 'bank<span style="display:none"> x </span>.com'],
    ['text without a size', 'bank.<b class="a" style="font-size:0px">@</b>com'],
    ['a nested anchor', '<table><tr><td><a></a>bank.com</td></tr></table>'],
  ])('reports a host that is disguised by %s', (_name, text) => {
    expect(checkLink('https://evil.example/a', text).claimedHost).toBe('bank.com');
  });

  it('reports the real host after a user name that looks like a host', () => {
    expect(checkLink('https://bank.com@evil.example/', 'bank.com')).toEqual({
      host: 'evil.example',
      claimedHost: 'bank.com',
    });
  });

  it('checks every link when none matches the URL that the web view reports', () => {
    const { claimedHost } = checkWebLink(
      '<a href="https://other.example/">bank.com</a>',
      'https://evil.example/',
    );

    expect(claimedHost).toBe('bank.com');
  });

  it('names a host of look-alike letters in punycode', () => {
    expect(checkLink('https://аpple.com/', 'apple.com').host).toBe('xn--pple-43d.com');
  });
});
