import type { MessageSource } from '@waxwing/core/messageSource';
import { Card, CardRow } from '@waxwing/ui';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** The link back to the message that an item was created from. */
export function SourceRow({ source }: { source: MessageSource }): ReactElement {
  const navigation = useAppNavigation();
  const { messageId } = source;
  return (
    <Card>
      {source.kind === 'mail' ? (
        <CardRow
          icon={Mail}
          label="Open the original mail"
          hasChevron
          onPress={() => navigation.navigate('MailThread', { threadId: source.threadId, messageId })}
        />
      ) : (
        <CardRow
          icon={MessageCircle}
          label="Open the original message"
          hasChevron
          onPress={() =>
            navigation.navigate('Conversation', { conversationId: source.conversationId, messageId })
          }
        />
      )}
    </Card>
  );
}
