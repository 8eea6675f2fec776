import type { AttendeeResponse } from '@waxwing/core/calendar/schema';
import { Button, Row } from '@waxwing/ui';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { usePendingAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';

interface ResponseButtonsProps {
  response: AttendeeResponse;
  onRespond: (response: 'accepted' | 'declined') => Promise<unknown>;
}

export function ResponseButtons({ response, onRespond }: ResponseButtonsProps): ReactElement {
  const { chat } = useSession();
  const { runAction } = usePendingAction();

  function sendResponse(answer: 'accepted' | 'declined'): void {
    if (answer === response) return;
    runAction(async () => {
      await onRespond(answer);
      // An accepted invitation has a reminder.
      if (answer === 'accepted') await chat.push.requestPermission();
    });
  }

  return (
    <Row gap="sm" stacksAtLargeText>
      <Button
        label={response === 'accepted' ? 'Accepted' : 'Accept'}
        icon={response === 'accepted' ? Check : undefined}
        variant={response === 'declined' ? 'secondary' : 'primary'}
        size="medium"
        isFlexible
        onPress={() => sendResponse('accepted')}
      />
      <Button
        label={response === 'declined' ? 'Declined' : 'Decline'}
        icon={response === 'declined' ? X : undefined}
        variant={response === 'declined' ? 'primary' : 'secondary'}
        size="medium"
        isFlexible
        onPress={() => sendResponse('declined')}
      />
    </Row>
  );
}
