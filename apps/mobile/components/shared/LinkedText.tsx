import { Text, type ColorName } from '@waxwing/ui';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { splitLinks } from './links.model';

interface LinkedTextProps {
  text: string;
  linkColor?: ColorName;
}

/** Plain text whose web and mail addresses are links. Render it inside a `Text`. */
export function LinkedText({ text, linkColor = 'accent' }: LinkedTextProps): ReactElement {
  const { links } = useServices();
  const runAction = useRunAction();
  const parts = useMemo(() => splitLinks(text), [text]);
  return (
    <>
      {parts.map(({ text: partText, url }, index) =>
        url === undefined ? (
          partText
        ) : (
          <Text
            key={index}
            role="link"
            color={linkColor}
            style={styles.link}
            onPress={() => runAction(() => links.openUrl(url))}
          >
            {partText}
          </Text>
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
