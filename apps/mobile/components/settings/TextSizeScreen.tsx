import {
  Avatar,
  Button,
  Card,
  Header,
  Row,
  ScrollScreen,
  Section,
  Stack,
  Text,
  useFontScale,
} from '@waxwing/ui';
import type { ReactElement } from 'react';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { formatFontScale } from './SettingsScreen.model';

export function TextSizeScreen({ navigation }: ScreenProps<'TextSize'>): ReactElement {
  const { links } = useServices();
  const runAction = useRunAction();
  return (
    <ScrollScreen header={<Header title="Text size" onBack={navigation.goBack} />}>
      <Section title={`Preview at ${formatFontScale(useFontScale())}`}>
        <Card isPadded>
          <Row gap="md">
            <Avatar name="Waxwing" />
            <Stack flex={1}>
              <Text weight="semibold">Waxwing</Text>
              <Text variant="secondary" color="textTertiary">
                A sample message
              </Text>
            </Stack>
          </Row>
          <Text>Mail, chat and notes appear at this size. Rows and buttons grow to fit the words.</Text>
        </Card>
      </Section>
      <Text variant="secondary" color="textSecondary">
        Waxwing follows the text size of your device, up to 200%. Change it in the system settings, under
        Display or Accessibility.
      </Text>
      <Button variant="secondary" label="Open Settings" onPress={() => runAction(links.openSystemSettings)} />
    </ScrollScreen>
  );
}
