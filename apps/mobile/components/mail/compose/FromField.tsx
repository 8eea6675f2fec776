import type { ComposeForm } from '@waxwing/core/mail/composeForm';
import { createStyles, Icon, OptionSheet, Row, spacing, Text, Touchable } from '@waxwing/ui';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useSession } from '../../../hooks/useSession';
import { useOwnAddresses } from '../addresses/useAddresses';

interface FromFieldProps {
  control: Control<ComposeForm>;
  /** A reply can start from an address that is not listed, such as one with a tag. */
  initialAddress: string;
}

/** Shows only when there is more than one address to choose from. */
export function FromField({ control, initialAddress }: FromFieldProps): ReactElement | null {
  const styles = useStyles();
  const { recipients } = useSession().mail;
  const { field } = useController({ control, name: 'fromAddr' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addresses = useOwnAddresses();
  const isListed = initialAddress === '' || addresses.some(({ address }) => address === initialAddress);
  const unlistedDescription = recipients.canSendAs(initialAddress)
    ? 'The address that was written to'
    : 'No longer yours';
  const options = isListed
    ? addresses
    : [...addresses, { address: initialAddress, description: unlistedDescription }];
  const fromAddr = field.value || addresses[0]?.address;
  if (options.length < 2) return null;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Touchable feedback="highlight" aria-label={`From ${fromAddr}`} onPress={openSheet} style={styles.row}>
        <Row flex={1} wrap style={styles.text}>
          <Text color="textTertiary">From</Text>
          <Text>{fromAddr}</Text>
        </Row>
        <Icon icon={ChevronsUpDown} size={20} color="textSecondary" />
      </Touchable>
      <OptionSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Send from"
        options={options.map(({ address, description }) => ({ value: address, label: address, description }))}
        value={fromAddr}
        onChange={field.onChange}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingStart: spacing.gutter,
    paddingEnd: 20,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  text: { columnGap: spacing.sm },
}));
