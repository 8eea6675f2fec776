import { getLocalPart } from '@waxwing/core/emailAddress';
import type { MailAlias } from '@waxwing/core/mail/aliases';
import { Card, CardRow, Header, Screen, ScrollScreen, Section } from '@waxwing/ui';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useCollectionState } from '../../../hooks/useCollectionState';
import { useMembers } from '../../../hooks/useDirectory';
import { useRecords } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ListState } from '../../shared/ListState';
import { abbreviateList } from '../../shared/text';
import { findUnassignedMembers, type AliasWithAddress } from './addresses.model';
import { useAliases } from './useAddresses';

const SECTION_TEXTS = {
  group: {
    title: 'Group addresses',
    addLabel: 'New group address',
    footer: 'Everyone in a group gets its mail and can send from its address.',
  },
  alias: { title: 'Aliases', addLabel: 'New alias', footer: 'An alias is one more address for one person.' },
};

function AliasSection({
  kind,
  aliases,
}: {
  kind: MailAlias['kind'];
  aliases: AliasWithAddress[];
}): ReactElement {
  const { navigate } = useAppNavigation();
  const members = useMembers();
  const { title, addLabel, footer } = SECTION_TEXTS[kind];
  return (
    <Section title={title} footer={footer}>
      <Card>
        {aliases
          .filter((alias) => alias.kind === kind)
          .map(({ id, address, memberIds }) => (
            <CardRow
              key={id}
              label={address}
              description={abbreviateList(
                members
                  .filter((member) => memberIds.includes(member.id))
                  .map(({ displayName }) => displayName),
              )}
              hasChevron
              onPress={() => navigate('MailAliasEditor', { aliasId: id })}
            />
          ))}
        <CardRow
          icon={Plus}
          label={addLabel}
          onPress={() => navigate('MailAliasEditor', { prefill: { kind } })}
        />
      </Card>
    </Section>
  );
}

export function AliasesScreen({ navigation }: ScreenProps<'MailAliases'>): ReactElement {
  const { mail, members } = useSession();
  const aliases = useAliases();
  const unassignedMembers = findUnassignedMembers(useRecords(members), aliases);
  const { status } = useCollectionState(mail.aliases.records);
  const header = <Header title="Aliases and groups" onBack={navigation.goBack} />;
  if (aliases.length === 0 && (status === 'loading' || status === 'error')) {
    return (
      <Screen header={header}>
        <ListState collection={mail.aliases.records} isEmpty emptyState={null} hasAvatars={false} />
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <AliasSection kind="group" aliases={aliases} />
      <AliasSection kind="alias" aliases={aliases} />
      {unassignedMembers.length > 0 && (
        <Section
          title="Former members"
          footer="Mail to these addresses is refused until you give them to someone. Earlier mail is not passed on."
        >
          <Card>
            {unassignedMembers.map(({ id, email, displayName }) => (
              <CardRow
                key={id}
                label={email}
                description={`Belonged to ${displayName}`}
                hasChevron
                onPress={() =>
                  navigation.navigate('MailAliasEditor', {
                    prefill: { kind: 'alias', localPart: getLocalPart(email) },
                  })
                }
              />
            ))}
          </Card>
        </Section>
      )}
    </ScrollScreen>
  );
}
