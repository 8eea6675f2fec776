import { splitIntoBatches } from '@waxwing/core/arrays';

const GROUPS_PER_LINE = 4;

export function splitIntoLines(recoveryCode: string): string {
  return splitIntoBatches(recoveryCode.split('-'), GROUPS_PER_LINE)
    .map((groups) => groups.join('  '))
    .join('\n');
}

/** The page holds nothing that a user typed, and the code is only letters, digits and hyphens. */
export function buildRecoveryCodePage(recoveryCode: string): string {
  return `<!doctype html>
<html lang="en">
  <head><meta charset="utf-8"><title>Waxwing recovery code</title></head>
  <body style="font-family: sans-serif; margin: 48px; line-height: 1.5">
    <h1>Waxwing recovery code</h1>
    <p style="font-family: monospace; font-size: 22px; border: 1px solid; padding: 24px">${recoveryCode}</p>
    <p>If you forget your passphrase, sign in to Waxwing, choose “I forgot my passphrase” and enter this code. It works once.</p>
    <p>Keep this page somewhere safe. With it and access to your sign-in email, anyone can open your account.</p>
  </body>
</html>`;
}
