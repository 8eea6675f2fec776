import { getLabelIds } from '@waxwing/client/mail/threadIndex';
import type { MailMessage } from '@waxwing/core/mail/schema';
import { Row, Tag, Touchable } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { FOLDERS } from '../folders';
import { LabelTag } from '../labels/LabelMarks';
import { useLabels } from '../labels/useLabels';

interface ThreadTagsProps {
  messages: readonly MailMessage[];
  onEditLabels: () => void;
}

export function ThreadTags({ messages, onEditLabels }: ThreadTagsProps): ReactElement {
  const { formatDateTime } = useFormatters();
  const labels = useLabels(getLabelIds(messages));
  const snoozedUntil = messages.find(({ folder }) => folder === 'snoozed')?.snoozedUntil;
  return (
    <>
      {labels.length > 0 && (
        <Touchable
          aria-label={`Labels: ${labels.map(({ name }) => name).join(', ')}`}
          onPress={onEditLabels}
          style={styles.labels}
        >
          <Row gap="xs" wrap>
            {labels.map((label) => (
              <LabelTag key={label.id} label={label} />
            ))}
          </Row>
        </Touchable>
      )}
      {typeof snoozedUntil === 'number' && (
        <Tag icon={FOLDERS.snoozed.icon} tone="warning" label={`Snoozed: ${formatDateTime(snoozedUntil)}`} />
      )}
    </>
  );
}

// The touch target reaches into the gaps above and below, so that the tags stay close to the subject.
const styles = StyleSheet.create({
  labels: { justifyContent: 'center', marginTop: -12, marginBottom: -4, paddingTop: 12, paddingBottom: 4 },
});
