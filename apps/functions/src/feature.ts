import type { OperationAccess, OperationContracts } from '@waxwing/core/operationContract';
import type { Member } from '@waxwing/core/workspace/schema';
import type { onRequest } from 'firebase-functions/https';
import type { z } from 'zod';
import type { Job } from './jobs/job';
import type { ServerServices } from './services/serverServices';

export interface Caller {
  memberId: string;
  workspaceId: string;
  deviceId: string;
  member: Member;
}

export interface OperationContext<Access extends OperationAccess = 'member'> {
  services: ServerServices;
  caller: Access extends 'public' ? null : Caller;
}

/** A handler receives validated input from a caller with the contract's access, and is idempotent. */
export type OperationHandlers<Contracts extends OperationContracts> = {
  [Name in keyof Contracts]: (
    context: OperationContext<Contracts[Name]['access']>,
    input: z.output<Contracts[Name]['input']>,
  ) => Promise<z.input<Contracts[Name]['output']>>;
};

export type HttpHandler = (
  services: ServerServices,
  ...exchange: Parameters<ReturnType<typeof onRequest>>
) => Promise<void>;

export interface MemberReference {
  memberId: string;
  workspaceId: string;
}

/** What a feature does outside its operations. Every hook can run again after a crash half-way. */
export interface ServerFeature {
  /** The synced collections, for purging tombstones and erasing an account. */
  collections: string[];
  jobs?: Job[];
  /** Runs daily. */
  purgeExpiredData?(services: ServerServices): Promise<void>;
  /** Ends a removed member's access and transfers what they shared. */
  removeMember?(services: ServerServices, member: MemberReference): Promise<void>;
  /** Runs after `removeMember`. Erases what a deleted account owns outside `collections`. */
  eraseMemberData?(services: ServerServices, member: MemberReference): Promise<void>;
}
