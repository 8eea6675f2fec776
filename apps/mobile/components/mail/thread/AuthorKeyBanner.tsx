import { SERVER_AUTHOR_ID } from '@waxwing/core/crypto/item';
import { getMessageForCode } from '@waxwing/core/errors';
import type { MailMessage } from '@waxwing/core/mail/schema';
import { Banner } from '@waxwing/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

/** The server could publish a key of its own in a member's name, so an unaccepted key proves nothing. */
export function AuthorKeyBanner({
  message: { authorId, authorKeyId, fromName },
}: {
  message: MailMessage;
}): ReactElement | null {
  const { pins } = useSession().keyring;
  const navigation = useAppNavigation();
  const isAccepted = useStore(
    pins.records.store,
    () => authorId === SERVER_AUTHOR_ID || pins.isKeyAccepted(authorId, authorKeyId),
  );
  if (isAccepted) return null;
  return (
    <Banner
      tone="warning"
      icon={KeyRound}
      title={getMessageForCode('key-changed')}
      message={`This was written with a key that you have not accepted for ${fromName}. Compare safety numbers before you rely on it.`}
      actions={[
        { label: 'Review key', onPress: () => navigation.navigate('SafetyNumber', { memberId: authorId }) },
      ]}
    />
  );
}
