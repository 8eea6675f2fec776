import {
  Button,
  Card,
  createStyles,
  EmptyState,
  Header,
  radii,
  Row,
  ScrollScreen,
  spacing,
  Spinner,
  Stack,
  Text,
  useIsLargeText,
} from '@waxwing/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../../navigation/types';
import { MemberAvatar } from '../../shared/MemberAvatar';
import { useMemberNames } from '../useMemberNames';
import { KeyStatusTag } from './KeyStatusTag';
import { useSafetyNumber } from './useSafetyNumber';

const AVATAR_SIZE = 64;

function NumberGrid({ blocks }: { blocks: readonly string[] }): ReactElement {
  const width = useIsLargeText() ? '50%' : '25%';
  return (
    <Row wrap testID="safety-number">
      {blocks.map((block, index) => (
        <Text
          key={index}
          aria-label={block.split('').join(' ')}
          variant="heading"
          weight="regular"
          align="center"
          hasTabularNumbers
          style={{ width, paddingVertical: spacing.sm }}
        >
          {block}
        </Text>
      ))}
    </Row>
  );
}

export function SafetyNumberScreen({ navigation, route }: ScreenProps<'SafetyNumber'>): ReactElement {
  const styles = useStyles();
  const { memberId } = route.params;
  const { ownId, getName, getFirstName } = useMemberNames();
  const { status, blocks, acceptKey } = useSafetyNumber(memberId);
  const header = <Header title="Safety number" onBack={navigation.goBack} />;

  if (status === 'not-joined') {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon={KeyRound}
          title="No safety number yet"
          message={`${getName(memberId)} has not joined yet.`}
        />
      </ScrollScreen>
    );
  }

  const footer = (
    <Stack gap="sm" paddingX="gutter" paddingY="sm">
      {status === 'verified' ? (
        <Button
          label="Clear verification"
          variant="secondary"
          onPress={() => acceptKey({ isVerified: false })}
        />
      ) : (
        <Button
          label="Mark as verified"
          isDisabled={!blocks}
          onPress={() => acceptKey({ isVerified: true })}
        />
      )}
      {status === 'changed' && (
        <Button
          label="Accept without verifying"
          variant="plain"
          isDisabled={!blocks}
          onPress={() => acceptKey({ isVerified: false })}
        />
      )}
    </Stack>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <Stack gap="md" align="center">
        <Row>
          <MemberAvatar memberId={ownId} size={AVATAR_SIZE} />
          <View style={styles.peerAvatar}>
            <MemberAvatar memberId={memberId} size={AVATAR_SIZE} />
          </View>
        </Row>
        <Text variant="heading" align="center">{`You and ${getName(memberId)}`}</Text>
        <KeyStatusTag status={status} />
      </Stack>
      <Card isPadded>
        {blocks ? <NumberGrid blocks={blocks} /> : <Spinner label="Loading the safety number" />}
      </Card>
      <Text color="textSecondary" align="center">
        {`Compare these numbers with ${getFirstName(memberId)}, in person or on a call. If they match, only the two of you can read this chat.`}
      </Text>
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  peerAvatar: {
    marginStart: -spacing.md,
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: radii.pill,
  },
}));
