import { getLabelListKey } from '@waxwing/client/mail/threadIndex';
import type { MailLabel } from '@waxwing/core/mail/labels';
import { MAIL_FOLDERS } from '@waxwing/core/mail/schema';
import { OptionSheet, SectionTitle, SheetRow } from '@waxwing/ui';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGroupSize } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { FOLDERS } from '../folders';
import { LabelIcon } from '../labels/LabelMarks';
import { useLabels } from '../labels/useLabels';
import type { MailListState } from './useMailList';

interface LabelOptionProps {
  label: MailLabel;
  isSelected: boolean;
  onPress: () => void;
}

function LabelOption({ label, isSelected, onPress }: LabelOptionProps): ReactElement {
  const unreadCount = useGroupSize(useSession().mail.lists, getLabelListKey(label.id, 'unread'));
  return (
    <SheetRow
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      label={label.name}
      leading={<LabelIcon label={label} />}
      detail={useFormatters().formatNumber(unreadCount)}
      onPress={onPress}
    />
  );
}

interface FolderSheetProps {
  list: MailListState;
  visible: boolean;
  onClose: () => void;
}

export function FolderSheet({ list, visible, onClose }: FolderSheetProps): ReactElement {
  const counts = useStore(useSession().mail.counts);
  const labels = useLabels();
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const folders = MAIL_FOLDERS.filter(
    (folder) => folder !== 'snoozed' || counts.snoozed > 0 || list.folder === folder,
  );
  const runAfterClosing = (action: () => void) => (): void => {
    onClose();
    action();
  };

  return (
    <OptionSheet
      visible={visible}
      onClose={onClose}
      options={folders.map((value) => ({ value, ...FOLDERS[value], detail: formatNumber(counts[value]) }))}
      value={list.folder === 'labelled' ? undefined : list.folder}
      onChange={list.setFolder}
    >
      {labels.length === 0 ? (
        <SheetRow
          icon={Plus}
          label="New label"
          onPress={runAfterClosing(() => navigation.navigate('MailLabelEditor', {}))}
        />
      ) : (
        <SectionTitle
          title="Labels"
          isInList
          action={{ label: 'Edit', onPress: runAfterClosing(() => navigation.navigate('MailLabels')) }}
        />
      )}
      {labels.map((label) => (
        <LabelOption
          key={label.id}
          label={label}
          isSelected={label.id === list.label?.id}
          onPress={runAfterClosing(() => list.setLabel(label.id))}
        />
      ))}
    </OptionSheet>
  );
}
