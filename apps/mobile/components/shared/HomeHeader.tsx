import { IconButton, TabHeader, Touchable } from '@waxwing/ui';
import Search from 'lucide-react-native/icons/search';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MemberAvatar } from './MemberAvatar';

const AVATAR_SIZE = 32;

/** The header of every tab. `actions` come before the search button. */
export function HomeHeader({ actions, ...titleProps }: ComponentProps<typeof TabHeader>): ReactElement {
  const navigation = useAppNavigation();
  const { memberId } = useSession().identity;
  return (
    <TabHeader
      {...titleProps}
      actions={
        <>
          {actions}
          <IconButton icon={Search} label="Search" onPress={() => navigation.navigate('Search')} />
          <Touchable
            aria-label="Your account"
            onPress={() => navigation.navigate('Settings')}
            style={styles.avatar}
          >
            <MemberAvatar memberId={memberId} size={AVATAR_SIZE} />
          </Touchable>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
