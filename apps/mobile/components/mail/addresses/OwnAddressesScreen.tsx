import { Card, CardRow, Header, IconButton, ScrollScreen, Section } from '@waxwing/ui';
import Copy from 'lucide-react-native/icons/copy';
import Settings from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { useCopyText } from '../../../hooks/useCopyText';
import { useCurrentMember } from '../../../hooks/useDirectory';
import type { ScreenProps } from '../../../navigation/types';
import { useOwnAddresses, type OwnAddress } from './useAddresses';

function AddressRow({ address, description }: OwnAddress): ReactElement {
  const copyText = useCopyText();
  return (
    <CardRow
      label={address}
      description={description}
      action={
        <IconButton
          icon={Copy}
          iconSize={20}
          color="textSecondary"
          label={`Copy ${address}`}
          onPress={() => copyText(address, 'Address copied')}
        />
      }
    />
  );
}

export function OwnAddressesScreen({ navigation }: ScreenProps<'MailAddresses'>): ReactElement {
  const member = useCurrentMember();
  const addresses = useOwnAddresses();
  const isAdmin = member?.role === 'admin';
  return (
    <ScrollScreen header={<Header title="Your addresses" onBack={navigation.goBack} />}>
      <Section
        title="You receive and send at"
        footer={isAdmin ? undefined : 'An admin can add aliases and group addresses.'}
      >
        <Card>
          {addresses.map((address) => (
            <AddressRow key={address.address} {...address} />
          ))}
          {isAdmin && (
            <CardRow
              icon={Settings}
              label="Aliases and groups"
              hasChevron
              onPress={() => navigation.navigate('MailAliases')}
            />
          )}
        </Card>
      </Section>
      {member && (
        <Section
          title="Tags"
          footer="Put + and any word before the @. The mail still reaches you, and a rule can sort it."
        >
          <Card>
            <AddressRow address={member.email.replace('@', '+shop@')} description="An example" />
          </Card>
        </Section>
      )}
    </ScrollScreen>
  );
}
