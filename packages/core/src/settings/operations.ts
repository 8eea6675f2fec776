import { z } from 'zod';
import { displayNameSchema, loginCodeSchema } from '../auth/forms';
import { keyLockSchema, passphraseLockSchema, verifierSchema } from '../auth/keyLock';
import { keyResetSchema } from '../auth/operations';
import { emailAddressSchema } from '../emailAddress';
import { idSchema } from '../ids';
import { emptySchema, type OperationContracts } from '../operationContract';
import { editTimeSchema } from '../sync/document';
import { deviceSummarySchema } from './schema';

const codeProofSchema = z.object({ code: loginCodeSchema, requestId: idSchema });

const passphraseChangeSchema = z.object({
  lock: passphraseLockSchema,
  proof: z.discriminatedUnion('secret', [
    z.object({ secret: z.enum(['passphrase', 'recovery-code']), verifier: verifierSchema }),
    codeProofSchema.extend({ secret: z.literal('login-code') }),
  ]),
});

const newLoginAddressSchema = z.object({ verifier: verifierSchema, loginEmail: emailAddressSchema });
const loginAddressChangeSchema = newLoginAddressSchema.extend(codeProofSchema.shape);

export type PassphraseChange = z.infer<typeof passphraseChangeSchema>;
export type NewLoginAddress = z.infer<typeof newLoginAddressSchema>;
export type LoginAddressChange = z.infer<typeof loginAddressChangeSchema>;

export const settingsOperations = {
  getAccountSecurity: {
    access: 'member',
    input: emptySchema,
    output: z.object({
      loginEmail: z.string(),
      hasRecoveryCode: z.boolean(),
      keyReset: keyResetSchema.nullable(),
    }),
  },
  setDisplayName: {
    access: 'member',
    input: z.object({ displayName: displayNameSchema, editedAt: editTimeSchema }),
    output: emptySchema,
  },
  listDevices: {
    access: 'member',
    input: emptySchema,
    output: z.object({ devices: z.array(deviceSummarySchema) }),
  },
  revokeDevice: { access: 'member', input: z.object({ deviceId: idSchema }), output: emptySchema },
  requestPassphraseCode: { access: 'member', input: emptySchema, output: emptySchema },
  setPassphrase: { access: 'member', input: passphraseChangeSchema, output: emptySchema },
  setRecoveryCode: {
    access: 'member',
    input: z.object({ verifier: verifierSchema, lock: keyLockSchema }),
    output: emptySchema,
  },
  requestLoginAddressCode: { access: 'member', input: newLoginAddressSchema, output: emptySchema },
  changeLoginAddress: { access: 'member', input: loginAddressChangeSchema, output: emptySchema },
  cancelKeyReset: { access: 'member', input: emptySchema, output: emptySchema },
  deleteAccount: { access: 'member', input: z.object({ verifier: verifierSchema }), output: emptySchema },
} satisfies OperationContracts;
