import { getCorrespondentIndex, getRecentMail } from '@waxwing/client/contacts/recentMail';
import { Card, CardRow, Section } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getSubjectText } from '../mail/message.model';

export function RecentMail({ addresses }: { addresses: readonly string[] }): ReactElement | null {
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const index = getCorrespondentIndex(useSession().mail.messages);
  const messages = useStore(
    index.store,
    useShallow(() => getRecentMail(index, addresses)),
  );
  if (messages.length === 0) return null;
  return (
    <Section title="Recent mail">
      <Card>
        {messages.map(({ id, threadId, subject, status, receivedAt }) => (
          <CardRow
            key={id}
            label={getSubjectText({ subject })}
            description={`${status === 'received' ? 'From them' : 'From you'} · ${formatDateTime(receivedAt)}`}
            hasChevron
            onPress={() => navigation.navigate('MailThread', { threadId, messageId: id })}
          />
        ))}
      </Card>
    </Section>
  );
}
