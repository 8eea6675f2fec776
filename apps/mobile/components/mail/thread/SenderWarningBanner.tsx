import type { MailMessage } from '@waxwing/core/mail/schema';
import { Banner, Text, type ButtonAction } from '@waxwing/ui';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMember } from '../../../hooks/useDirectory';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { SENDER_WARNING_TITLE } from '../message.model';
import { explainSenderWarning } from './senderWarning.model';

export function SenderWarningBanner({
  message,
  onMarkAsSpam,
}: {
  message: MailMessage;
  onMarkAsSpam: () => void;
}): ReactElement {
  const { identity } = useSession();
  const navigation = useAppNavigation();
  const imitatedMember = useMember(message.phishWarning?.memberId);

  const actions: ButtonAction[] = [];
  if (message.folder !== 'spam')
    actions.push({ label: 'Mark as spam', variant: 'danger', onPress: onMarkAsSpam });
  if (imitatedMember?.status === 'active' && imitatedMember.id !== identity.memberId) {
    actions.push({
      label: `Ask ${imitatedMember.displayName.split(' ')[0]}`,
      onPress: () => navigation.navigate('Conversation', { memberId: imitatedMember.id }),
    });
  }

  return (
    <Banner tone="danger" icon={ShieldAlert} title={SENDER_WARNING_TITLE} actions={actions}>
      <Text variant="secondary">
        {explainSenderWarning(message).map(({ text, style }, partIndex) => (
          <Text
            key={partIndex}
            weight={style === 'plain' ? undefined : 'semibold'}
            color={style === 'difference' ? 'danger' : undefined}
            style={style === 'difference' && styles.difference}
          >
            {text}
          </Text>
        ))}
      </Text>
    </Banner>
  );
}

const styles = StyleSheet.create({ difference: { textDecorationLine: 'underline' } });
