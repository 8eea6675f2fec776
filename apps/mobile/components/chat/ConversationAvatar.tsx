import { Avatar } from '@waxwing/ui';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { MemberAvatar } from '../shared/MemberAvatar';

interface ConversationAvatarProps {
  peerId: string | null;
  title: string;
  size?: number;
}

export function ConversationAvatar({ peerId, title, size }: ConversationAvatarProps): ReactElement {
  if (peerId !== null) return <MemberAvatar memberId={peerId} size={size} />;
  return <Avatar name={title} icon={Users} shape="square" size={size} />;
}
