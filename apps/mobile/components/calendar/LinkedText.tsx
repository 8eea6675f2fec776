import { Text } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { splitLinks } from '../shared/links.model';

/** Goes inside a `Text`. A meeting's location or description often holds the link to join it. */
export function LinkedText({ text }: { text: string }): ReactElement {
  const { links } = useServices();
  const runAction = useRunAction();
  return (
    <>
      {splitLinks(text).map(({ text: partText, url }, index) =>
        url === undefined ? (
          partText
        ) : (
          <Text key={index} role="link" color="accent" onPress={() => runAction(() => links.openUrl(url))}>
            {partText}
          </Text>
        ),
      )}
    </>
  );
}
