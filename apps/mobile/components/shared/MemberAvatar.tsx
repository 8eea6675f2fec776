import { Avatar } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { useMember } from '../../hooks/useDirectory';

export function MemberAvatar({ memberId, size }: { memberId: string; size?: number }): ReactElement {
  return <Avatar name={useMember(memberId)?.displayName ?? ''} size={size} />;
}
