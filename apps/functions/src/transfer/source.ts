import type { ExportState } from '@waxwing/core/transfer/exportState';
import type { SkipReason } from '@waxwing/core/transfer/schema';
import type { MessageState } from './filing';

export interface SourceMessage {
  /** Longer than `limits.inboundMessageBytes` for a message over the limit, and then possibly truncated. */
  raw: Buffer;
  state: MessageState;
  /** When the source received it, for a message without a usable Date header. */
  fallbackDate: number | null;
  /** Set for a message that Waxwing exported. */
  exportState: ExportState | null;
}

export interface SkippedItem {
  reason: SkipReason;
  /** A subject or a folder name. */
  description: string;
}

/** One step through a source. Reading from `cursor` continues after it. */
export interface SourceEntry<Cursor> {
  item: SourceMessage | SkippedItem;
  cursor: Cursor;
  /** From 0 to 1. */
  progress: number;
}
