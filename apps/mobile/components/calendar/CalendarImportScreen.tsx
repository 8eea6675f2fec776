import type { ImportPreview } from '@waxwing/client/calendar/importExport';
import { getErrorMessage, getMessageForCode } from '@waxwing/core/errors';
import {
  Button,
  Card,
  CardRow,
  EmptyState,
  Header,
  ProgressBar,
  Screen,
  ScrollScreen,
  Section,
  Stack,
  Text,
} from '@waxwing/ui';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useRunAction } from '../../hooks/useRunAction';
import type { ScreenProps } from '../../navigation/types';
import { FooterButton } from '../shared/FooterButton';
import { formatCount } from '../shared/text';
import { useImportFileChoice } from '../shared/useImportFileChoice';
import { describeTimes, getEventTitle } from './eventText.model';
import { useCalendarImport } from './useCalendarImport';

const SHOWN_EVENT_COUNT = 5;
const SHOWN_SKIPPED_COUNT = 20;

function describeRemainder(count: number, shownCount: number): string | undefined {
  return count > shownCount ? `And ${(count - shownCount).toLocaleString()} more` : undefined;
}

function PreviewSummary({ events, duplicateCount, skipped }: ImportPreview): ReactElement {
  const formatters = useFormatters();
  return (
    <>
      <Section footer="Importing invites nobody. Events are not end-to-end encrypted.">
        <Card>
          <CardRow label="New events" value={formatters.formatNumber(events.length)} />
          <CardRow label="Already in your calendar" value={formatters.formatNumber(duplicateCount)} />
          <CardRow label="Could not be read" value={formatters.formatNumber(skipped.length)} />
        </Card>
      </Section>
      {skipped.length > 0 && (
        <Section title="Will be skipped" footer={describeRemainder(skipped.length, SHOWN_SKIPPED_COUNT)}>
          <Card>
            {skipped.slice(0, SHOWN_SKIPPED_COUNT).map((event, index) => (
              <CardRow
                key={index}
                label={getEventTitle(event)}
                description={getMessageForCode(event.reason)}
              />
            ))}
          </Card>
        </Section>
      )}
      {events.length > 0 && (
        <Section title="Will be added" footer={describeRemainder(events.length, SHOWN_EVENT_COUNT)}>
          <Card>
            {events.slice(0, SHOWN_EVENT_COUNT).map((event) => (
              <CardRow
                key={event.uid}
                label={getEventTitle(event)}
                description={describeTimes(event, formatters).join(', ')}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export function CalendarImportScreen({ navigation, route }: ScreenProps<'CalendarImport'>): ReactElement {
  const { file } = route.params;
  const { preview, progress, isImporting, startImport } = useCalendarImport(file);
  const chooseImportFile = useImportFileChoice('CalendarImport');
  const runAction = useRunAction();
  const header = <Header title="Import events" subtitle={file.name} onClose={navigation.goBack} />;
  const closeScreen = (): void => navigation.goBack();

  if (preview.isError) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={FileX}
          tone="danger"
          title="This file cannot be imported"
          message={getErrorMessage(preview.error)}
          action={{ label: 'Choose a file', onPress: () => runAction(chooseImportFile) }}
        />
      </Screen>
    );
  }
  if (preview.data === undefined || isImporting) {
    const label = isImporting ? 'Importing events' : 'Reading the file';
    return (
      <Screen header={header}>
        <Stack flex={1} justify="center" gap="lg" padding="xxl">
          <Text variant="header" align="center">
            {label}
          </Text>
          <ProgressBar progress={progress} label={label} />
          <Button label="Cancel" variant="plain" onPress={closeScreen} />
        </Stack>
      </Screen>
    );
  }

  const { data } = preview;
  const footer =
    data.events.length > 0 ? (
      <FooterButton
        label={`Import ${formatCount(data.events.length, 'event')}`}
        onPress={() => startImport(data)}
      />
    ) : (
      <FooterButton label="Done" onPress={closeScreen} />
    );
  return (
    <ScrollScreen header={header} footer={footer}>
      <PreviewSummary {...data} />
    </ScrollScreen>
  );
}
