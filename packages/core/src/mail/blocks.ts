import { z } from 'zod';
import { recordSchema } from '../sync/document';
import { getMatchingPatterns, isDomainPattern } from './addressPattern';

/** `mailBlocks/{id}`: mail from this address or domain goes to Spam. */
export const senderBlockSchema = recordSchema.extend({ sender: z.string() });

export type SenderBlock = z.infer<typeof senderBlockSchema>;

/** A blocked domain exempts members: the default subdomains of all workspaces share one parent. */
export function getBlockingPatterns(fromAddr: string, isFromMember: boolean): string[] {
  return getMatchingPatterns(fromAddr).filter((pattern) => !isFromMember || !isDomainPattern(pattern));
}
