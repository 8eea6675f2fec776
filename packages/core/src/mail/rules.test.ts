import { describe, expect, it } from 'vitest';
import { applyRules, EMPTY_RULE, matchesRule, ruleFormSchema, type RuleSubject } from './rules';

const MESSAGE: RuleSubject = {
  fromAddr: 'amir+news@mail.khan.example',
  to: ['team@alder.example'],
  cc: [],
  deliveredTo: 'maya+shop@alder.example',
  subject: 'Your INVOICE (1.5)',
};

describe('matchesRule', () => {
  it.each([
    { sender: 'amir@mail.khan.example' },
    { sender: 'khan.example' },
    { recipient: 'maya+shop@alder.example' },
    { recipient: 'team@alder.example' },
    { subject: 'invoice (1.5)' },
  ])('matches %o', (conditions) => {
    expect(matchesRule({ ...EMPTY_RULE, ...conditions }, MESSAGE)).toBe(true);
  });

  it.each([
    { sender: 'han.example' },
    { sender: 'mir@mail.khan.example' },
    { recipient: 'maya+other@alder.example' },
    { subject: 'inv.ice' },
    { sender: 'khan.example', subject: 'receipt' },
  ])('does not match %o', (conditions) => {
    expect(matchesRule({ ...EMPTY_RULE, ...conditions }, MESSAGE)).toBe(false);
  });
});

describe('applyRules', () => {
  const rule = { ...EMPTY_RULE, sender: 'khan.example' };

  it('combines the actions of every matching rule', () => {
    const rules = [
      { ...rule, labelId: 'a' },
      { ...rule, labelId: 'b', starred: true },
    ];

    expect(applyRules(rules, MESSAGE)).toEqual({ folder: 'inbox', labelIds: ['a', 'b'], starred: true });
  });

  it('prefers Trash to Archive', () => {
    const rules = (['archive', 'trash'] as const).map((destination) => ({ ...rule, destination }));

    expect(applyRules(rules, MESSAGE).folder).toBe('trash');
  });
});

describe('ruleFormSchema', () => {
  it('normalizes a domain typed with @', () => {
    expect(ruleFormSchema.parse({ ...EMPTY_RULE, sender: ' @Khan.example', starred: true }).sender).toBe(
      'khan.example',
    );
  });

  it.each([
    ['no condition', { starred: true }],
    ['no action', { sender: 'khan.example' }],
    ['a name as the sender', { sender: 'Amir Khan', starred: true }],
  ])('refuses a rule with %s', (_name, fields) => {
    expect(ruleFormSchema.safeParse({ ...EMPTY_RULE, ...fields }).success).toBe(false);
  });
});
