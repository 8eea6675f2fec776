import { Banner, Button, Card, CardRow, Header, ScrollScreen, Section, Text } from '@waxwing/ui';
import FileUp from 'lucide-react-native/icons/file-up';
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactElement } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { ImportCard } from './ImportCard';
import { useFileImport } from './useFileImport';

/** Each chosen .eml file is an import of its own, so there can be hundreds. */
const PAGE_SIZE = 20;

export function ImportMailScreen({ navigation }: ScreenProps<'ImportMail'>): ReactElement {
  const { chooseFiles, refusedFiles } = useFileImport();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const imports = [...useRecords(useSession().transfer.imports)].sort(
    (first, second) => second.startedAt - first.startedAt,
  );

  return (
    <ScrollScreen header={<Header title="Import mail" onBack={navigation.goBack} />}>
      <Text color="textSecondary">
        Bring your mail with its dates, read state and conversations. Your own folders become labels.
      </Text>
      <Section title="Import from" footer="Importing the same mail again makes no duplicates.">
        <Card>
          <CardRow
            icon={Server}
            label="A mail account"
            description="Gmail, iCloud or another IMAP server"
            hasChevron
            onPress={() => navigation.navigate('ImapImport')}
          />
          <CardRow
            icon={FileUp}
            label="Files"
            description="mbox or .eml, up to 2 GB each"
            hasChevron
            onPress={chooseFiles}
          />
        </Card>
      </Section>
      {refusedFiles.map(({ uri, name, message }) => (
        <Banner key={uri} tone="danger" title={`${name} was not imported`} message={message} />
      ))}
      {imports.length > 0 && (
        <Section
          title="Last 30 days"
          footer={
            imports.some(({ status }) => status === 'uploading')
              ? 'Keep Waxwing open while a file uploads. After that the import carries on without it.'
              : undefined
          }
        >
          {imports.slice(0, shownCount).map((mailImport) => (
            <ImportCard key={mailImport.id} mailImport={mailImport} />
          ))}
          {imports.length > shownCount && (
            <Button
              label="Show earlier imports"
              variant="secondary"
              size="medium"
              onPress={() => setShownCount(shownCount + PAGE_SIZE)}
            />
          )}
        </Section>
      )}
    </ScrollScreen>
  );
}
