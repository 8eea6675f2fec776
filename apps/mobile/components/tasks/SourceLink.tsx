import type { MessageSource } from '@waxwing/core/messageSource';
import { Card, CardRow } from '@waxwing/ui';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useRecord } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** In a shared list the message can be someone else's, so the link opens only a message that this member has. */
export function SourceLink({ source }: { source: MessageSource }): ReactElement {
  const { mail, chat } = useSession();
  const navigation = useAppNavigation();
  const { messageId } = source;
  const isMail = source.kind === 'mail';
  const isAvailable = useRecord<object>(isMail ? mail.messages : chat.messages, messageId) !== undefined;

  function openMessage(): void {
    if (source.kind === 'mail') navigation.navigate('MailThread', { threadId: source.threadId, messageId });
    else navigation.navigate('Conversation', { conversationId: source.conversationId, messageId });
  }

  return (
    <Card>
      <CardRow
        icon={isMail ? Mail : MessageCircle}
        label={isMail ? 'Created from a mail' : 'Created from a chat message'}
        description={isAvailable ? 'Open the message' : 'The message was deleted or is someone else’s'}
        hasChevron={isAvailable}
        onPress={isAvailable ? openMessage : undefined}
      />
    </Card>
  );
}
