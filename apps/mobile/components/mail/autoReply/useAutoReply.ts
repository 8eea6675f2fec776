import { getAutoReplyState, type AutoReply, type AutoReplyState } from '@waxwing/core/mail/autoReply';
import { useNow } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';

export function useAutoReply(): { autoReply: AutoReply | undefined; state: AutoReplyState } {
  const { mail, identity } = useSession();
  const autoReply = useRecord(mail.autoReplies, identity.memberId);
  return { autoReply, state: getAutoReplyState(autoReply, useNow()) };
}
