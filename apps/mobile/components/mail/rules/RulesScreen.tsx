import type { MailRule } from '@waxwing/core/mail/rules';
import { IconTile, ListRow, Stack, Text } from '@waxwing/ui';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Star from 'lucide-react-native/icons/star';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useRecord, useRecords } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/types';
import { FOLDERS } from '../folders';
import { SettingsListScreen } from '../SettingsListScreen';
import { describeActions, describeConditions } from './rules.model';

function RuleRow({ rule, onPress }: { rule: MailRule; onPress: () => void }): ReactElement {
  const label = useRecord(useSession().mail.labels, rule.labelId);
  const inboxIcon = label ? TagIcon : Star;
  return (
    <ListRow
      title={
        <Stack flex={1}>
          <Text weight="medium">{describeConditions(rule)}</Text>
        </Stack>
      }
      subtitle={
        <Text variant="secondary" color="textTertiary">
          {describeActions(rule, label?.name)}
        </Text>
      }
      leading={
        <IconTile
          icon={rule.destination === 'inbox' ? inboxIcon : FOLDERS[rule.destination].icon}
          tint={label?.color}
        />
      }
      onPress={onPress}
    />
  );
}

export function RulesScreen({ navigation }: ScreenProps<'MailRules'>): ReactElement {
  const { rules } = useSession().mail;
  const items = [...useRecords(rules)].sort((first, second) =>
    describeConditions(first).localeCompare(describeConditions(second)),
  );
  return (
    <SettingsListScreen
      title="Rules"
      explanation="Rules sort new mail as it arrives, even while this phone is off."
      empty={{ icon: ListFilter, title: 'No rules' }}
      addAction={{ label: 'New rule', onPress: () => navigation.navigate('MailRuleEditor', {}) }}
      collection={rules}
      items={items}
      renderRow={(rule) => (
        <RuleRow rule={rule} onPress={() => navigation.navigate('MailRuleEditor', { ruleId: rule.id })} />
      )}
    />
  );
}
