import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../base/Icon';
import { Row, Stack } from '../base/layout';
import { Text } from '../base/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_HEADER_SCALE } from '../theme/typography';
import { HasTopBarContext } from './insets';

const OFFLINE_MESSAGE = 'Offline — changes will sync';

/** Wraps the navigator and shows the offline bar above every screen. */
export function OfflineFrame({
  isOffline,
  children,
}: {
  isOffline: boolean;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(isOffline ? OFFLINE_MESSAGE : undefined);
  return (
    <Stack flex={1} style={{ backgroundColor: colors.background }}>
      {isOffline && (
        <View style={{ paddingTop: insets.top }}>
          <Row
            role="status"
            accessible
            gap="sm"
            justify="center"
            paddingX="gutter"
            paddingY={7}
            style={{ backgroundColor: colors.warningSurface }}
          >
            <Icon icon={CloudOff} size={16} color="warning" />
            <Text variant="footnote" weight="medium" color="warning" maxScale={MAX_HEADER_SCALE}>
              {OFFLINE_MESSAGE}
            </Text>
          </Row>
        </View>
      )}
      <HasTopBarContext value={isOffline}>{children}</HasTopBarContext>
    </Stack>
  );
}
