import { z } from 'zod';
import { emailAddressSchema } from '../emailAddress';
import { idSchema } from '../ids';
import { emptySchema, type OperationContracts } from '../operationContract';
import { loginCodeSchema, signInFormSchema, workspaceFormSchema } from './forms';
import { keySaltSchema, passphraseLockSchema, verifierSchema } from './keyLock';

/** The system supplies these labels, so an invalid one is sanitized instead of blocking the sign-in. */
const deviceLabelSchema = z.string().transform((label) => label.replace(/\p{Cc}/gu, ' ').slice(0, 60));

const newDeviceSchema = z.object({ id: z.uuid(), name: deviceLabelSchema, platform: deviceLabelSchema });

const signInResultSchema = z.object({
  customToken: z.string(),
  /** Authorizes `finishSignOut` for this device, and nothing else. */
  signOutToken: z.string(),
  memberId: idSchema,
  workspaceId: idSchema,
  workspaceName: z.string(),
  /** Null before the member's Key Setup. */
  keySalt: keySaltSchema.nullable(),
});

const newKeysSchema = z.object({
  publicKey: z
    .base64()
    .length(44)
    .regex(/[^=]=$/),
  lock: passphraseLockSchema,
});

const deviceProofSchema = z.object({
  secret: z.enum(['passphrase', 'recovery-code']),
  verifier: verifierSchema,
  /** The entry of this same device from before it lost its session. It is revoked. */
  previousDeviceId: idSchema.nullable(),
});

export const keyResetSchema = z.object({
  /** Only the device that asked can complete the reset. */
  deviceId: z.string(),
  deviceName: z.string(),
  requestedAt: z.number(),
  /** Null while it waits for an admin's approval. */
  effectiveAt: z.number().nullable(),
});

/** `isReady` is by the server's clock. */
const ownKeyResetSchema = keyResetSchema.extend({ isReady: z.boolean() });

export type NewKeys = z.infer<typeof newKeysSchema>;
export type DeviceProof = z.infer<typeof deviceProofSchema>;
export type KeyReset = z.infer<typeof keyResetSchema>;
export type OwnKeyReset = z.infer<typeof ownKeyResetSchema>;
export type NewDevice = z.infer<typeof newDeviceSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;

export const authOperations = {
  getServiceDomain: { access: 'public', input: emptySchema, output: z.object({ serviceDomain: z.string() }) },
  requestWorkspaceCode: { access: 'public', input: workspaceFormSchema, output: emptySchema },
  createWorkspace: {
    access: 'public',
    input: workspaceFormSchema.extend({ code: loginCodeSchema, device: newDeviceSchema }),
    output: signInResultSchema,
  },
  requestLoginCode: { access: 'public', input: signInFormSchema, output: emptySchema },
  verifyLoginCode: {
    access: 'public',
    input: z.object({
      loginEmail: emailAddressSchema,
      code: loginCodeSchema,
      device: newDeviceSchema,
      /** The chosen invitation, when loginEmail has several. */
      memberId: z.string().optional(),
    }),
    output: signInResultSchema,
  },
  /** For a device that lost its Firebase session, and so cannot read its own document. */
  checkDeviceRevoked: {
    access: 'public',
    input: z.object({ deviceId: idSchema }),
    output: z.object({ isRevoked: z.boolean() }),
  },
  /** For a device that signed out offline, and so erased its Firebase session before it was revoked. */
  finishSignOut: {
    access: 'public',
    input: z.object({ deviceId: idSchema, signOutToken: z.string().max(100) }),
    output: emptySchema,
  },
  getKeySalt: { access: 'pending', input: emptySchema, output: z.object({ keySalt: keySaltSchema }) },
  setUpKeys: { access: 'pending', input: newKeysSchema, output: emptySchema },
  verifyDevice: {
    access: 'pending',
    input: deviceProofSchema,
    output: z.object({ encryptedPrivateKey: z.string() }),
  },
  getKeyReset: {
    access: 'pending',
    input: emptySchema,
    output: z.object({ reset: ownKeyResetSchema.nullable() }),
  },
  requestKeyReset: { access: 'pending', input: emptySchema, output: emptySchema },
  completeKeyReset: { access: 'pending', input: newKeysSchema, output: emptySchema },
  signOutDevice: { access: 'pending', input: emptySchema, output: emptySchema },
} satisfies OperationContracts;
