import { displayNameSchema } from '@waxwing/core/auth/forms';
import {
  Card,
  CardRow,
  Header,
  ScrollScreen,
  Section,
  SegmentedControl,
  useDialogs,
  useFontScale,
  type Option,
  type ThemePreference,
} from '@waxwing/ui';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import PackageOpen from 'lucide-react-native/icons/package-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useClient } from '../../hooks/useClient';
import { useCurrentMember } from '../../hooks/useDirectory';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import { useThemePreference } from '../../hooks/useThemePreference';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MemberAvatar } from '../shared/MemberAvatar';
import { MailSection } from './MailSection';
import { NotificationsSection } from './NotificationsSection';
import { OwnKeyResetBanner } from './OwnKeyResetBanner';
import { SecuritySection } from './SecuritySection';
import { buildSignOutConfirmation, formatFontScale } from './SettingsScreen.model';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function ProfileCard(): ReactElement | null {
  const { settings } = useSession();
  const member = useCurrentMember();
  const dialogs = useDialogs();
  const runAction = useRunAction();
  if (!member) return null;

  async function editName(initialValue: string): Promise<void> {
    const displayName = await dialogs.promptText({
      title: 'Your name',
      message: 'Your workspace sees it, and so does anyone who gets your mail.',
      label: 'Name',
      initialValue,
      validate: (text) => displayNameSchema.safeParse(text).error?.issues[0]?.message,
      inputProps: { autoCapitalize: 'words', autoComplete: 'name' },
    });
    if (displayName !== undefined) await settings.setDisplayName(displayName);
  }

  return (
    <Card>
      <CardRow
        leading={<MemberAvatar memberId={member.id} />}
        label={member.displayName}
        description={member.email}
        accessibilityHint="Changes your name"
        hasChevron
        onPress={() => runAction(() => editName(member.displayName))}
      />
    </Card>
  );
}

function AppearanceSection(): ReactElement {
  const { navigate } = useAppNavigation();
  const { themePreference, setThemePreference } = useThemePreference();
  const runAction = useRunAction();
  return (
    <Section title="Appearance">
      <SegmentedControl
        options={THEME_OPTIONS}
        value={themePreference}
        onChange={(theme) => runAction(() => setThemePreference(theme))}
      />
      <Card>
        <CardRow
          icon={ALargeSmall}
          label="Text size"
          value={formatFontScale(useFontScale())}
          hasChevron
          onPress={() => navigate('TextSize')}
        />
      </Card>
    </Section>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const client = useClient();
  const dialogs = useDialogs();
  const runAction = useRunAction();
  const unsyncedCount = useStore(useSession().sync.queue.store, ({ mutations }) => mutations.length);

  async function signOut(): Promise<void> {
    if (await dialogs.confirm(buildSignOutConfirmation(unsyncedCount))) await client.signOut();
  }

  return (
    <ScrollScreen header={<Header title="Settings" onBack={navigation.goBack} />}>
      <OwnKeyResetBanner />
      <ProfileCard />
      <AppearanceSection />
      <NotificationsSection />
      <MailSection />
      <SecuritySection />
      <Section title="Your data">
        <Card>
          <CardRow
            icon={Download}
            label="Import mail"
            hasChevron
            onPress={() => navigation.navigate('ImportMail')}
          />
          <CardRow
            icon={PackageOpen}
            label="Export my data"
            hasChevron
            onPress={() => navigation.navigate('ExportData')}
          />
          <CardRow
            icon={RefreshCw}
            label="Unsynced changes"
            value={unsyncedCount > 0 ? String(unsyncedCount) : 'None'}
            hasChevron
            onPress={() => navigation.navigate('UnsyncedChanges')}
          />
          <CardRow
            icon={ShieldCheck}
            label="What is encrypted"
            hasChevron
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>
      </Section>
      <Card>
        <CardRow icon={LogOut} label="Sign out" onPress={() => runAction(signOut)} />
        <CardRow
          icon={Trash}
          label="Delete account"
          isDestructive
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </ScrollScreen>
  );
}
