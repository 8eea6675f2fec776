import { Card, CardRow, Header, ScrollScreen, Section, Text } from '@waxwing/ui';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';

const SECTIONS = [
  {
    title: 'End-to-end encrypted',
    footer: 'Only you and the people you choose can read these. Your admin and the server cannot.',
    rows: {
      Chat: 'Messages, reactions and attachments',
      Notes: 'Titles and text',
      Files: 'Names and contents',
      'Mail within your workspace':
        'Text and attachments, when every recipient is a member and none is a group address',
    },
  },
  {
    title: 'Encrypted once stored',
    rows: {
      'Mail to and from outside':
        'The server reads it as it arrives or leaves, to check and deliver it. It keeps only a copy that it cannot open.',
    },
  },
  {
    title: 'What the server can see',
    footer: 'It needs these to deliver, sync and search, and to warn you about impostors.',
    rows: {
      Mail: 'Addresses, subjects, times, folders, labels, rules, blocked senders and your auto-reply',
      Chat: 'Who is in a chat, group names, times and read ticks',
      'Notes and files': 'When they changed, their size, how folders nest and who they are shared with',
      'Calendar, contacts and tasks': 'Everything in them',
      'Your account': 'Your name, addresses, devices, signature and settings',
    },
  },
  {
    title: 'What your admin can see',
    rows: {
      'Your account': 'Your name, addresses, devices and how much storage you use, but none of your content',
    },
  },
];

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  return (
    <ScrollScreen header={<Header title="What is encrypted" onBack={navigation.goBack} />}>
      <Text color="textSecondary">
        Your passphrase never leaves your device, and your synced data is encrypted on it too. There are no
        analytics and no tracking.
      </Text>
      {SECTIONS.map(({ title, footer, rows }) => (
        <Section key={title} title={title} footer={footer}>
          <Card>
            {Object.entries<string | undefined>(rows).map(([label, description]) => (
              <CardRow key={label} label={label} description={description} />
            ))}
          </Card>
        </Section>
      ))}
    </ScrollScreen>
  );
}
