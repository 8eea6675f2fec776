import type { OperationContracts } from '@waxwing/core/operationContract';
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

/** What the handler of an operation receives, unless the operation is public and so has no caller. */
export interface OperationContext {
  services: ServerServices;
  caller: Caller;
}

type HandlerContext<Access> = Access extends 'public' ? Omit<OperationContext, 'caller'> : OperationContext;

type HandlerResult<Output> = Output extends Record<string, never> ? void : Output;

/** A handler receives validated input from a caller with the contract's access, and is idempotent. */
export type OperationHandlers<Contracts extends OperationContracts> = {
  [Name in keyof Contracts]: (
    context: HandlerContext<Contracts[Name]['access']>,
    input: z.output<Contracts[Name]['input']>,
  ) => Promise<HandlerResult<z.input<Contracts[Name]['output']>>>;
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
