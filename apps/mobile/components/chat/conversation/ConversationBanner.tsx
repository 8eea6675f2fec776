import { Banner, spacing } from '@waxwing/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useMember } from '../../../hooks/useDirectory';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { joinNames } from '../chatText.model';
import { useChangedKeyMemberId } from '../useKeyStatus';
import { useMemberNames } from '../useMemberNames';

/** A member list can arrive just before the event that confirms it. */
const UNCONFIRMED_GRACE_MS = 1500;

function KeyChangedBanner({ memberId }: { memberId: string }): ReactElement {
  const { pins } = useSession().keyring;
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const name = useMemberNames().getFirstName(memberId);
  const keyId = useMember(memberId)?.keyId;
  return (
    <Banner
      tone="warning"
      icon={KeyRound}
      title="Security key changed"
      message={`${name} may have reset their keys. Messages wait until you accept the new one.`}
      actions={[
        { label: 'Compare', onPress: () => navigation.navigate('SafetyNumber', { memberId }) },
        { label: 'Accept', onPress: () => keyId && runAction(() => pins.acceptKey(memberId, keyId)) },
      ]}
    />
  );
}

function UnconfirmedMembersBanner({
  conversationId,
  memberIds,
}: {
  conversationId: string;
  memberIds: string[];
}): ReactElement | null {
  const { chat } = useSession();
  const runAction = useRunAction();
  const { getName } = useMemberNames();
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), UNCONFIRMED_GRACE_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isDue) return null;
  return (
    <Banner
      tone="warning"
      icon={ShieldAlert}
      title="Review who is in this group"
      message={`Waxwing cannot confirm that a member added ${joinNames(memberIds.map(getName))}. Messages wait until you decide.`}
      actions={[
        { label: 'Remove', onPress: () => runAction(() => chat.removeMembers(conversationId, memberIds)) },
        { label: 'Keep', onPress: () => runAction(() => chat.confirmMembers(conversationId, memberIds)) },
      ]}
    />
  );
}

/** Asks for the decision that sending waits for, if there is one. */
export function ConversationBanner({
  conversationId,
  memberIds,
}: {
  conversationId: string;
  memberIds: readonly string[];
}): ReactElement | null {
  const { membership } = useSession().chat;
  const changedMemberId = useChangedKeyMemberId(memberIds);
  const hasEvents = useStore(membership.groupEvents.status, ({ isComplete }) => isComplete);
  const unconfirmedIds = useStore(
    membership.store,
    useShallow(() =>
      membership.getUnconfirmedMemberIds(conversationId).filter((id) => memberIds.includes(id)),
    ),
  );
  if (!changedMemberId && !(hasEvents && unconfirmedIds.length > 0)) return null;
  return (
    <ScrollView
      style={styles.scroll}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      {changedMemberId ? (
        <KeyChangedBanner memberId={changedMemberId} />
      ) : (
        <UnconfirmedMembersBanner conversationId={conversationId} memberIds={unconfirmedIds} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // At large text with the keyboard open, the banner scrolls instead of pushing the composer away.
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
