import { Button, Sheet } from '@waxwing/ui';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useMember } from '../../hooks/useDirectory';
import { useFormatters } from '../../hooks/useFormatters';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import { navigationRef } from '../../navigation/navigationRef';
import { getAlertContent } from './SecurityAlertSheet.model';
import { useRefreshAccountQueries } from './useOperationQuery';

export function SecurityAlertSheet(): ReactElement {
  const { securityAlerts } = useSession().settings;
  const { formatDateTime } = useFormatters();
  const runAction = useRunAction();
  const refreshQueries = useRefreshAccountQueries();
  const alert = useStore(securityAlerts.store, ({ alerts }) => alerts[0]);
  const memberName = useMember(alert?.memberId)?.displayName ?? 'A member';
  const content = alert && getAlertContent(alert, memberName, formatDateTime(alert.createdAt));

  useEffect(() => {
    if (alert) refreshQueries();
  }, [alert, refreshQueries]);

  function dismissAlert(): void {
    if (alert) runAction(() => securityAlerts.dismiss(alert.id));
  }

  function reviewAlert(): void {
    dismissAlert();
    if (content) navigationRef.navigate(content.reviewRoute);
  }

  return (
    <Sheet
      visible={content !== undefined}
      isPersistent
      onClose={dismissAlert}
      title={content?.title}
      message={content?.message}
    >
      {content && <Button label={content.reviewLabel} onPress={reviewAlert} />}
      <Button variant="secondary" label="Close" onPress={dismissAlert} />
    </Sheet>
  );
}
