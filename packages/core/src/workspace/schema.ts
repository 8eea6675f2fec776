import { z } from 'zod';
import { recordSchema } from '../sync/document';

/** `workspaces/{workspaceId}`. Written only by the server, read by every member. */
export const workspaceSchema = recordSchema.extend({
  name: z.string(),
  /** The domain of new addresses: the default subdomain until a custom domain is proven. */
  mailDomain: z.string(),
  defaultMailDomain: z.string(),
  createdAt: z.number(),
  storageQuotaBytes: z.number(),
});

/** `members/{memberId}`. Written only by the server, read by every member. */
export const memberSchema = recordSchema.extend({
  externalUserId: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(['admin', 'member']),
  status: z.enum(['invited', 'active', 'removed']),
  /** The current entry of `publicKeys`; null until Key Setup. */
  keyId: z.string().nullable(),
});

/** `publicKeys/{keyId}`: an append-only history that outlives the member, who is its `ownerId`. */
export const publicKeySchema = recordSchema.extend({ publicKey: z.string(), createdAt: z.number() });

/** `devices/{deviceId}`. Written only by the server. A device reads its own document in any status. */
export const deviceSchema = z.object({
  memberId: z.string(),
  workspaceId: z.string(),
  status: z.enum(['pending', 'verified', 'revoked']),
  name: z.string(),
  platform: z.string(),
  pushToken: z.string().nullable(),
  signOutTokenHash: z.string().optional(),
  createdAt: z.number(),
  lastSeenAt: z.number(),
});

/** `mailAddresses/{encodeURIComponent(address)}`: where mail to a hosted address goes. Server only. */
export interface MailAddressRoute {
  address: string;
  workspaceId: string;
  /** They receive its mail, and may send as it. */
  memberIds: string[];
  /** The entry of `mailAliases` that it belongs to. A member's main address has none. */
  aliasId?: string;
  /** Only on a group address: the sender's name in mail from it. */
  groupName?: string;
}

export type Workspace = z.infer<typeof workspaceSchema>;
export type Member = z.infer<typeof memberSchema>;
export type PublicKeyRecord = z.infer<typeof publicKeySchema>;
export type Device = z.infer<typeof deviceSchema>;
