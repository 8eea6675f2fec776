import { CardRow, OptionSheet, SheetRow } from '@waxwing/ui';
import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useRunAction } from '../../../hooks/useRunAction';
import { LabelIcon } from '../labels/LabelMarks';
import { useCreateLabel } from '../labels/useCreateLabel';
import { useLabels } from '../labels/useLabels';

interface RuleLabelRowProps {
  value: string | null;
  onChange: (labelId: string | null) => void;
}

export function RuleLabelRow({ value, onChange }: RuleLabelRowProps): ReactElement {
  const labels = useLabels();
  const createLabel = useCreateLabel();
  const runAction = useRunAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chosenLabel = labels.find(({ id }) => id === value);

  async function chooseNewLabel(): Promise<void> {
    setIsSheetOpen(false);
    const labelId = await createLabel();
    if (labelId !== undefined) onChange(labelId);
  }

  return (
    <>
      <CardRow
        label="Label"
        value={chosenLabel?.name ?? 'None'}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Label"
        options={[
          { value: null, label: 'None', icon: Ban },
          ...labels.map((label) => ({
            value: label.id,
            label: label.name,
            leading: <LabelIcon label={label} />,
          })),
        ]}
        value={value}
        onChange={onChange}
      >
        <SheetRow icon={Plus} label="New label" onPress={() => runAction(chooseNewLabel)} />
      </OptionSheet>
    </>
  );
}
