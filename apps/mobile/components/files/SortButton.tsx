import { DEFAULT_SORT_ORDER, type FileSortOrder } from '@waxwing/client/files/fileTree';
import { Icon, OptionSheet, spacing, Text, Touchable } from '@waxwing/ui';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRecord } from '../../hooks/useRecords';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';

const SORT_ORDER_ID = 'folders';
const FIELD_LABELS: Record<FileSortOrder['field'], string> = {
  modifiedAt: 'Last modified',
  name: 'Name',
  sizeBytes: 'Size',
};
const SORT_OPTIONS: { label: string; value: FileSortOrder }[] = [
  { label: 'Newest first', value: DEFAULT_SORT_ORDER },
  { label: 'Oldest first', value: { field: 'modifiedAt', isDescending: false } },
  { label: 'Name, A to Z', value: { field: 'name', isDescending: false } },
  { label: 'Name, Z to A', value: { field: 'name', isDescending: true } },
  { label: 'Largest first', value: { field: 'sizeBytes', isDescending: true } },
  { label: 'Smallest first', value: { field: 'sizeBytes', isDescending: false } },
];

export function useSortOrder(): FileSortOrder {
  return useRecord(useSession().files.sortOrders, SORT_ORDER_ID) ?? DEFAULT_SORT_ORDER;
}

export function SortButton(): ReactElement {
  const { files } = useSession();
  const runAction = useRunAction();
  const { field, isDescending } = useSortOrder();
  const [isOpen, setIsOpen] = useState(false);
  const selected = SORT_OPTIONS.find(
    ({ value }) => value.field === field && value.isDescending === isDescending,
  );
  return (
    <>
      <Touchable
        aria-label={`Sort: ${selected?.label}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="footnote" weight="medium" color="textTertiary">
          {FIELD_LABELS[field]}
        </Text>
        <Icon icon={isDescending ? ArrowDown : ArrowUp} size={14} color="textTertiary" isInline />
      </Touchable>
      <OptionSheet
        visible={isOpen}
        title="Sort by"
        options={SORT_OPTIONS.map(({ label }) => ({ label, value: label }))}
        value={selected?.label}
        onChange={(label) =>
          runAction(() =>
            files.sortOrders.save(
              SORT_ORDER_ID,
              SORT_OPTIONS.find((option) => option.label === label)?.value,
            ),
          )
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
