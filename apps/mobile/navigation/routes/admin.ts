import { ActivityLogScreen } from '../../components/admin/ActivityLogScreen';
import { InviteMemberScreen } from '../../components/admin/InviteMemberScreen';
import { MailDomainScreen } from '../../components/admin/MailDomainScreen';
import { MemberAdminScreen } from '../../components/admin/MemberAdminScreen';
import { MembersScreen } from '../../components/admin/MembersScreen';
import { StorageScreen } from '../../components/admin/StorageScreen';
import { WorkspaceAdminScreen } from '../../components/admin/WorkspaceAdminScreen';
import type { FeatureRoutes } from '../types';

export type AdminParamList = {
  WorkspaceAdmin: undefined;
  Members: undefined;
  MemberAdmin: { memberId: string };
  InviteMember: undefined;
  /** `domain` is the one that Workspace admin shows: the current domain, or one awaiting proof. */
  MailDomain: { domain: string };
  WorkspaceStorage: undefined;
  ActivityLog: undefined;
};

export const adminRoutes: FeatureRoutes<keyof AdminParamList> = {
  screens: {
    WorkspaceAdmin: { component: WorkspaceAdminScreen, path: 'admin' },
    Members: { component: MembersScreen },
    MemberAdmin: { component: MemberAdminScreen },
    InviteMember: { component: InviteMemberScreen, isModal: true },
    MailDomain: { component: MailDomainScreen },
    WorkspaceStorage: { component: StorageScreen },
    ActivityLog: { component: ActivityLogScreen },
  },
};
