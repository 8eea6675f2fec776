import { Text, type ColorName } from '@waxwing/ui';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { splitLinks } from './links.model';

interface LinkedTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
  linkColor?: ColorName;
  /** A link takes the touch from the control around it, so that control passes its own handler. */
  onLinkLongPress?: () => void;
}

/** Plain text whose web and mail addresses are links. */
export function LinkedText({
  text,
  linkColor = 'accent',
  onLinkLongPress,
  ...textProps
}: LinkedTextProps): ReactElement {
  const { links } = useServices();
  const runAction = useRunAction();
  const parts = useMemo(() => splitLinks(text), [text]);
  return (
    <Text {...textProps}>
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
            onLongPress={onLinkLongPress}
          >
            {partText}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
