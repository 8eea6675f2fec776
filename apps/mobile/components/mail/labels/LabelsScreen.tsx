import { getLabelListKey } from '@waxwing/client/mail/threadIndex';
import type { MailLabel } from '@waxwing/core/mail/labels';
import { IconTile, ListRow } from '@waxwing/ui';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useGroupSize } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/types';
import { formatCount } from '../../shared/text';
import { SettingsListScreen } from '../SettingsListScreen';
import { useLabels } from './useLabels';

function LabelRow({ label, onPress }: { label: MailLabel; onPress: () => void }): ReactElement {
  const threadCount = useGroupSize(useSession().mail.lists, getLabelListKey(label.id, 'all'));

  return (
    <ListRow
      title={label.name}
      subtitle={formatCount(threadCount, 'conversation')}
      leading={<IconTile icon={TagIcon} tint={label.color} />}
      onPress={onPress}
    />
  );
}

export function LabelsScreen({ navigation }: ScreenProps<'MailLabels'>): ReactElement {
  const { mail } = useSession();
  return (
    <SettingsListScreen
      title="Labels"
      explanation="Labels gather mail across your folders. Only you see them."
      empty={{ icon: TagIcon, title: 'No labels' }}
      addAction={{ label: 'New label', onPress: () => navigation.navigate('MailLabelEditor', {}) }}
      collection={mail.labels}
      items={useLabels()}
      renderRow={(label) => (
        <LabelRow
          label={label}
          onPress={() => navigation.navigate('MailLabelEditor', { labelId: label.id })}
        />
      )}
    />
  );
}
