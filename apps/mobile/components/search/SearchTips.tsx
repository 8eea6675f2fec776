import { Card, CardRow, Section, spacing } from '@waxwing/ui';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Quote from 'lucide-react-native/icons/quote';
import Send from 'lucide-react-native/icons/send';
import Tag from 'lucide-react-native/icons/tag';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

const PRIVACY_NOTICE =
  'Searches your mail, chats, contacts, files, events, tasks and notes on this device, even offline.';

interface SearchTipsProps {
  year: number;
  onChoose(text: string): void;
}

export function SearchTips({ year, onChoose }: SearchTipsProps): ReactElement {
  const tips = [
    { icon: User, label: 'From someone', example: 'from:me', text: 'from:' },
    { icon: Send, label: 'To someone', example: 'to:me', text: 'to:' },
    { icon: Paperclip, label: 'With files', example: 'has:attachment', text: 'has:attachment ' },
    { icon: CalendarArrowUp, label: 'Since a date', example: `after:${year}-01-31`, text: `after:${year}` },
    { icon: CalendarArrowDown, label: 'Before a date', example: `before:${year}`, text: `before:${year}` },
    { icon: Tag, label: 'With a label', example: 'label:clients', text: 'label:' },
    { icon: Quote, label: 'Exact words', example: '"board meeting"', text: '"' },
  ];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Section title="Narrow your search" footer={PRIVACY_NOTICE}>
        <Card>
          {tips.map(({ icon, label, example, text }) => (
            <CardRow key={label} icon={icon} label={label} value={example} onPress={() => onChoose(text)} />
          ))}
        </Card>
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.gutter } });
