import type { LocalFile } from '@waxwing/client/services';
import { EXPORT_KINDS, type DataExport, type ExportKind } from '@waxwing/client/transfer/export/exportData';
import {
  Banner,
  Card,
  CardRow,
  EmptyState,
  Header,
  Icon,
  IconTile,
  ProgressBar,
  Screen,
  ScrollScreen,
  Section,
  SwitchRow,
  Text,
} from '@waxwing/ui';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { getFileAppearance } from '../shared/fileAppearance';
import { FooterButton } from '../shared/FooterButton';
import { Headline } from '../shared/Headline';
import { useDataExport } from './useDataExport';

const KIND_TEXTS: Record<ExportKind, { label: string; description: string }> = {
  mail: { label: 'Mail', description: 'mbox, with attachments' },
  chats: { label: 'Chats', description: 'Text files, with attachments' },
  calendar: { label: 'Calendar', description: 'iCalendar (.ics)' },
  contacts: { label: 'Contacts', description: 'vCard (.vcf)' },
  notes: { label: 'Notes', description: 'A web page for each note' },
  tasks: { label: 'Tasks', description: 'Spreadsheet (.csv)' },
};

function FileRow({ file }: { file: LocalFile }): ReactElement {
  const { shareFile } = useServices();
  const { formatSize } = useFormatters();
  const runAction = useRunAction();
  return (
    <CardRow
      leading={<IconTile {...getFileAppearance(file)} size={36} />}
      label={file.name}
      description={formatSize(file.sizeBytes)}
      indicator={<Icon icon={Share} color="textSecondary" />}
      accessibilityHint="Saves or shares the file"
      onPress={() => runAction(() => shareFile(file))}
    />
  );
}

function ExportedFiles({ result: { files, omittedCount } }: { result: DataExport }): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <>
      <Headline
        icon={PackageOpen}
        tone="success"
        title="Your export is ready"
        detail="Save each file before you leave this screen."
      />
      {omittedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatNumber(omittedCount)} left out`}
          message="Some messages or attachments are damaged or no longer exist."
        />
      )}
      <Section title="Files" footer="They are not encrypted. Keep them somewhere safe.">
        <Card>
          {files.map((file) => (
            <FileRow key={file.uri} file={file} />
          ))}
        </Card>
      </Section>
    </>
  );
}

export function ExportDataScreen({ navigation }: ScreenProps<'ExportData'>): ReactElement {
  const { state, startExport, cancelExport } = useDataExport();
  const [kinds, setKinds] = useState<readonly ExportKind[]>(EXPORT_KINDS);
  const header = <Header title="Export my data" onBack={navigation.goBack} />;

  if (state.step === 'exporting') {
    return (
      <ScrollScreen
        header={header}
        footer={<FooterButton label="Cancel" variant="secondary" onPress={cancelExport} />}
      >
        <Headline
          icon={PackageOpen}
          title="Exporting your data"
          detail="Keep Waxwing open until it has finished."
        />
        <ProgressBar progress={state.progress} label="Exporting your data" />
      </ScrollScreen>
    );
  }
  if (state.step === 'ready' && state.result.files.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={PackageOpen}
          title="Nothing to export"
          message="What you chose is still empty."
          action={{ label: 'Choose again', onPress: cancelExport }}
        />
      </Screen>
    );
  }
  if (state.step === 'ready') {
    return (
      <ScrollScreen
        header={header}
        footer={<FooterButton label="Done" variant="secondary" onPress={navigation.goBack} />}
      >
        <ExportedFiles result={state.result} />
      </ScrollScreen>
    );
  }

  function setIncluded(kind: ExportKind, isIncluded: boolean): void {
    setKinds(EXPORT_KINDS.filter((other) => (other === kind ? isIncluded : kinds.includes(other))));
  }

  return (
    <ScrollScreen
      header={header}
      footer={
        <FooterButton label="Export" isDisabled={kinds.length === 0} onPress={() => startExport(kinds)} />
      }
    >
      {state.errorMessage !== undefined && (
        <Banner tone="danger" title="The export failed" message={state.errorMessage} />
      )}
      <Text color="textSecondary">
        Your data is decrypted on this device, into files that other apps can open.
      </Text>
      <Section title="Include" footer="To take out a document from Files, open it and choose Export.">
        <Card>
          {EXPORT_KINDS.map((kind) => (
            <SwitchRow
              key={kind}
              {...KIND_TEXTS[kind]}
              value={kinds.includes(kind)}
              onChange={(isIncluded) => setIncluded(kind, isIncluded)}
            />
          ))}
        </Card>
      </Section>
    </ScrollScreen>
  );
}
