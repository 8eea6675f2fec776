import { getMessageTime } from '@waxwing/core/chat/message';
import type { ChatMessage } from '@waxwing/core/chat/schema';
import { ListRow, SectionTitle, Sheet } from '@waxwing/ui';
import { Fragment, type ReactElement } from 'react';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecord } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';
import { MemberAvatar } from '../../shared/MemberAvatar';
import { useMemberNames } from '../useMemberNames';
import { groupRecipients } from './messageDetails.model';

const AVATAR_SIZE = 36;

interface MessageDetailsSheetProps {
  message: ChatMessage;
  visible: boolean;
  onClose: () => void;
}

export function MessageDetailsSheet({ message, ...sheetProps }: MessageDetailsSheetProps): ReactElement {
  const receipt = useRecord(useSession().chat.receipts, message.id);
  const { formatDateTime } = useFormatters();
  const { getName } = useMemberNames();
  return (
    <Sheet
      {...sheetProps}
      title="Message info"
      message={formatDateTime(getMessageTime(message))}
      isPadded={false}
    >
      {groupRecipients(message, receipt).map(({ title, memberIds }) => (
        <Fragment key={title}>
          <SectionTitle title={title} isInList />
          {memberIds.map((memberId) => (
            <ListRow
              key={memberId}
              title={getName(memberId)}
              leading={<MemberAvatar memberId={memberId} size={AVATAR_SIZE} />}
            />
          ))}
        </Fragment>
      ))}
    </Sheet>
  );
}
