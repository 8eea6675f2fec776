import type { ImportPreview } from '@waxwing/client/contacts/importPreview';
import { getContactName } from '@waxwing/core/contacts/schema';
import {
  Avatar,
  Card,
  CardRow,
  EmptyState,
  Header,
  ProgressBar,
  Screen,
  ScrollScreen,
  Section,
} from '@waxwing/ui';
import BookUser from 'lucide-react-native/icons/book-user';
import Check from 'lucide-react-native/icons/check';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { FooterButton } from '../shared/FooterButton';
import { Headline } from '../shared/Headline';
import { formatCount } from '../shared/text';
import { getImportWarnings, summarizeSkipped } from './ContactImportScreen.model';
import { useContactFiles } from './useContactFiles';
import { useContactImport } from './useContactImport';

const PREVIEWED_CONTACT_COUNT = 5;

function NewContacts({ preview }: { preview: ImportPreview }): ReactElement | null {
  const { contacts } = preview;
  if (contacts.length === 0) return null;
  const title = contacts.length > PREVIEWED_CONTACT_COUNT ? `The first ${PREVIEWED_CONTACT_COUNT}` : 'New';
  return (
    <Section title={title} footer={getImportWarnings(preview).join(' ')}>
      <Card>
        {contacts.slice(0, PREVIEWED_CONTACT_COUNT).map(({ id, fields }) => {
          const name = getContactName(fields);
          const details = [fields.company, fields.emails[0], fields.phones[0]].filter(
            (text) => text && text !== name,
          );
          return (
            <CardRow
              key={id}
              label={name}
              description={details.join('\n')}
              leading={<Avatar name={name} size={36} />}
            />
          );
        })}
      </Card>
    </Section>
  );
}

function SkippedRecords({ preview }: { preview: ImportPreview }): ReactElement | null {
  const { formatNumber } = useFormatters();
  if (preview.skipped.length === 0) return null;
  return (
    <Section title={`${formatNumber(preview.skipped.length)} skipped`}>
      <Card>
        {summarizeSkipped(preview).map(({ label, count, examples }) => (
          <CardRow key={label} label={label} description={examples} value={formatNumber(count)} />
        ))}
      </Card>
    </Section>
  );
}

function ImportSteps({ navigation, route }: ScreenProps<'ContactImport'>): ReactElement {
  const { file } = route.params;
  const { state, importContacts } = useContactImport(file);
  const { chooseImportFile } = useContactFiles();
  const header = <Header title="Import contacts" onClose={navigation.goBack} />;

  if (state.step === 'failed') {
    return (
      <Screen header={header}>
        <EmptyState
          icon={FileX}
          tone="danger"
          title="Import failed"
          message={state.message}
          action={{ label: 'Choose a file', onPress: chooseImportFile }}
        />
      </Screen>
    );
  }
  if ('progress' in state) {
    const isReading = state.step === 'reading';
    const title = isReading ? 'Reading the file' : 'Importing contacts';
    return (
      <ScrollScreen
        header={header}
        footer={<FooterButton label="Cancel" variant="secondary" onPress={navigation.goBack} />}
      >
        <Headline
          icon={BookUser}
          title={title}
          detail={isReading ? file.name : 'If you cancel, import the file again to add the rest.'}
        />
        <ProgressBar progress={state.progress} label={title} />
      </ScrollScreen>
    );
  }

  const { preview } = state;
  const countText = formatCount(preview.contacts.length, 'contact');
  const canImport = state.step === 'preview' && preview.contacts.length > 0;
  const footer = canImport ? (
    <FooterButton label={`Import ${countText}`} onPress={() => importContacts(preview)} />
  ) : (
    <FooterButton label="Done" onPress={navigation.goBack} />
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      {state.step === 'done' ? (
        <Headline icon={Check} tone="success" title={`${countText} imported`} detail={file.name} />
      ) : (
        <Headline
          icon={BookUser}
          title={canImport ? `${countText} to import` : 'Nothing new to import'}
          detail={file.name}
        />
      )}
      <SkippedRecords preview={preview} />
      {canImport && <NewContacts preview={preview} />}
    </ScrollScreen>
  );
}

/** Choosing another file starts again from the first step. */
export function ContactImportScreen(props: ScreenProps<'ContactImport'>): ReactElement {
  return <ImportSteps key={props.route.params.file.uri} {...props} />;
}
