import { getStateFromPath } from '@react-navigation/native';
import { useEffect } from 'react';
import { z } from 'zod';
import type { AuthScreenProps } from '../../navigation/authTypes';
import type { PendingLink } from '../../navigation/usePendingLink';

const SIGN_IN_URL_PATTERN = /^waxwing:\/\/(sign-in(\?.*)?)$/;
const paramsSchema = z.object({ loginEmail: z.string() }).catch({ loginEmail: '' });

/** Opens Sign in for the link in an invitation mail. Any other link stays pending until the member has signed in. */
export function useSignInLink(
  { url, clear }: PendingLink,
  navigation: AuthScreenProps<'Welcome'>['navigation'],
): void {
  useEffect(() => {
    const path = SIGN_IN_URL_PATTERN.exec(url ?? '')?.[1];
    if (path === undefined) return;
    clear();
    navigation.popTo('Welcome');
    navigation.push('SignIn', paramsSchema.parse(getStateFromPath(path)?.routes[0]?.params));
  }, [url, clear, navigation]);
}
