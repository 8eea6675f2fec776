import { z } from 'zod';
import { keyResetSchema } from '../auth/operations';
import { idSchema } from '../ids';
import { emptySchema, type OperationContracts } from '../operationContract';
import { deviceSummarySchema } from '../settings/schema';
import { memberSchema } from '../workspace/schema';
import { auditEntrySchema, domainFormSchema, domainStatusSchema, invitationFormSchema } from './schema';

const memberInputSchema = z.object({ memberId: idSchema });
const memberDeviceInputSchema = memberInputSchema.extend({ deviceId: idSchema });

const memberAccountSchema = memberInputSchema.extend({
  loginEmail: z.string(),
  keyReset: keyResetSchema.nullable(),
});

export const adminOperations = {
  inviteMember: {
    access: 'admin',
    input: invitationFormSchema.extend({ memberId: z.uuid() }),
    output: emptySchema,
  },
  resendInvitation: { access: 'admin', input: memberInputSchema, output: emptySchema },
  cancelInvitation: { access: 'admin', input: memberInputSchema, output: emptySchema },
  setMemberRole: {
    access: 'admin',
    input: memberInputSchema.extend({ role: memberSchema.shape.role }),
    output: emptySchema,
  },
  removeMember: { access: 'admin', input: memberInputSchema, output: emptySchema },
  eraseRemovedMember: { access: 'admin', input: memberInputSchema, output: emptySchema },
  listMemberAccounts: {
    access: 'admin',
    input: emptySchema,
    output: z.object({ accounts: z.array(memberAccountSchema) }),
  },
  listMemberDevices: {
    access: 'admin',
    input: memberInputSchema,
    output: z.object({ devices: z.array(deviceSummarySchema) }),
  },
  revokeMemberDevice: { access: 'admin', input: memberDeviceInputSchema, output: emptySchema },
  /** `deviceId` names the request that the admin saw, so an approval never reaches a later one. */
  approveKeyReset: { access: 'admin', input: memberDeviceInputSchema, output: emptySchema },
  declineKeyReset: { access: 'admin', input: memberInputSchema, output: emptySchema },
  setMailDomain: { access: 'admin', input: domainFormSchema, output: emptySchema },
  /** Also completes the proof of a domain whose ownership record it finds. */
  checkMailDomain: { access: 'admin', input: emptySchema, output: domainStatusSchema },
  listAuditEntries: {
    access: 'admin',
    input: z.object({ afterId: idSchema.nullable() }),
    output: z.object({ entries: z.array(auditEntrySchema), hasMore: z.boolean() }),
  },
} satisfies OperationContracts;
