import type { MessageSource } from '@waxwing/core/messageSource';
import { Card, CardRow } from '@waxwing/ui';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useRecord } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { SourceRow } from '../shared/SourceRow';

/** In a shared list the message can be someone else's, so the link opens only a message that this member has. */
export function SourceLink({ source }: { source: MessageSource }): ReactElement {
  const { mail, chat } = useSession();
  const isMail = source.kind === 'mail';
  const message = useRecord<object>(isMail ? mail.messages : chat.messages, source.messageId);
  if (message) return <SourceRow source={source} />;
  return (
    <Card>
      <CardRow
        icon={isMail ? Mail : MessageCircle}
        label={isMail ? 'Created from a mail' : 'Created from a chat message'}
        description="The message was deleted or is someone else’s"
      />
    </Card>
  );
}
