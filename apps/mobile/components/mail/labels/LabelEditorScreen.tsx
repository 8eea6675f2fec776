import { zodResolver } from '@hookform/resolvers/zod';
import { chooseLabelColor, LABEL_COLORS, labelFormSchema, type MailLabel } from '@waxwing/core/mail/labels';
import {
  Card,
  CardRow,
  createStyles,
  FormScreen,
  Header,
  IconTile,
  radii,
  Row,
  Section,
  Touchable,
  useDialogs,
} from '@waxwing/ui';
import Check from 'lucide-react-native/icons/check';
import TagIcon from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useOpenedRecord } from '../../../hooks/useOpenedRecord';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { FormTextField } from '../../shared/FormTextField';
import { MissingRecordScreen } from '../../shared/MissingRecordScreen';
import { SubmitFooter } from '../../shared/SubmitFooter';
import { useFormSubmit } from '../../shared/useFormSubmit';
import { useUnsavedChangesGuard } from '../../shared/useUnsavedChangesGuard';

const COLOR_NAMES: Record<MailLabel['color'], string> = {
  blue: 'Blue',
  green: 'Green',
  orange: 'Orange',
  purple: 'Purple',
  pink: 'Pink',
  teal: 'Teal',
};

interface ColorPickerProps {
  value: MailLabel['color'];
  onChange: (color: MailLabel['color']) => void;
}

function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap justify="space-between">
      {LABEL_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={COLOR_NAMES[color]}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.swatch, color === value && styles.selectedSwatch]}
        >
          <IconTile icon={color === value ? Check : TagIcon} tint={color} shape="circle" size={38} />
        </Touchable>
      ))}
    </Row>
  );
}

function LabelEditor({ label }: { label: MailLabel | undefined }): ReactElement {
  const { labels } = useSession().mail;
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const runAction = useRunAction();
  const form = useForm({
    resolver: zodResolver(labelFormSchema),
    defaultValues: { name: label?.name ?? '', color: label?.color ?? chooseLabelColor(labels.getAll()) },
  });
  const { field: color } = useController({ control: form.control, name: 'color' });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  function closeScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  const submission = useFormSubmit(form, (values) => labels.save(values, label?.id).then(closeScreen), {
    'mail-label-exists': 'name',
  });

  async function deleteLabel({ id, name }: MailLabel): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Delete “${name}”?`,
      message: 'Your mail stays where it is. Rules that only add this label are deleted too.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await labels.removeWithRules(id).then(closeScreen);
  }

  return (
    <FormScreen
      header={<Header title={label ? 'Edit label' : 'New label'} onClose={navigation.goBack} />}
      footer={<SubmitFooter {...submission} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus={!label}
        returnKeyType="done"
      />
      <Section title="Colour">
        <ColorPicker value={color.value} onChange={color.onChange} />
      </Section>
      {label && (
        <Card>
          <CardRow
            icon={Trash}
            label="Delete label"
            isDestructive
            onPress={() => runAction(() => deleteLabel(label))}
          />
        </Card>
      )}
    </FormScreen>
  );
}

export function LabelEditorScreen({ route }: ScreenProps<'MailLabelEditor'>): ReactElement {
  const { labels } = useSession().mail;
  const { labelId } = route.params;
  const label = useOpenedRecord(labels, labelId);
  if (labelId === undefined || label) return <LabelEditor label={label} />;
  return (
    <MissingRecordScreen
      collection={labels}
      icon={TagIcon}
      title="Label not found"
      message="It was deleted."
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  swatch: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.pill },
  selectedSwatch: { borderColor: colors.textPrimary },
}));
