import { CardRow, OptionSheet, type IconComponent, type Option } from '@waxwing/ui';
import { useState, type ReactElement } from 'react';

interface ChoiceRowProps<Value> {
  label: string;
  icon: IconComponent;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A card row that shows its current option and opens a sheet with the others. */
export function ChoiceRow<Value>({ label, icon, ...choice }: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = choice.options.find((option) => option.value === choice.value)?.label;
  return (
    <>
      <CardRow
        label={label}
        aria-label={`${label}, ${valueLabel}`}
        icon={icon}
        value={valueLabel}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet visible={isOpen} onClose={() => setIsOpen(false)} title={label} {...choice} />
    </>
  );
}
