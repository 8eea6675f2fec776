import type { Member } from '@waxwing/core/workspace/schema';
import { Tag } from '@waxwing/ui';
import type { ReactElement } from 'react';

export function MemberTags({ member }: { member: Member }): ReactElement | null {
  if (member.status === 'invited') return <Tag tone="warning" label="Invited" />;
  if (member.status === 'removed') return <Tag tone="danger" label="Removed" />;
  return member.role === 'admin' ? <Tag label="Admin" /> : null;
}
