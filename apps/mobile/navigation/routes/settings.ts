import { AccountGuard } from '../../components/settings/AccountGuard';
import { DeleteAccountScreen } from '../../components/settings/DeleteAccountScreen';
import { DevicesScreen } from '../../components/settings/DevicesScreen';
import { LoginAddressScreen } from '../../components/settings/LoginAddressScreen';
import { ChangePassphraseScreen, ResetPassphraseScreen } from '../../components/settings/passphraseScreens';
import { PrivacyScreen } from '../../components/settings/PrivacyScreen';
import { RecoveryCodeScreen } from '../../components/settings/RecoveryCodeScreen';
import { SettingsScreen } from '../../components/settings/SettingsScreen';
import { SignatureScreen } from '../../components/settings/SignatureScreen';
import { TextSizeScreen } from '../../components/settings/TextSizeScreen';
import { UnsyncedChangesScreen } from '../../components/settings/UnsyncedChangesScreen';
import type { FeatureRoutes } from '../types';

export type SettingsParamList = {
  Settings: undefined;
  TextSize: undefined;
  Signature: undefined;
  Devices: undefined;
  ChangePassphrase: undefined;
  ResetPassphrase: undefined;
  /** With a code, it shows the one that the offer after Key Setup has just created. */
  RecoveryCode: { recoveryCode: string } | undefined;
  LoginAddress: undefined;
  UnsyncedChanges: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export const settingsRoutes: FeatureRoutes<keyof SettingsParamList> = {
  screens: {
    Settings: { component: SettingsScreen, path: 'settings' },
    TextSize: { component: TextSizeScreen },
    Signature: { component: SignatureScreen },
    Devices: { component: DevicesScreen },
    ChangePassphrase: { component: ChangePassphraseScreen },
    ResetPassphrase: { component: ResetPassphraseScreen },
    RecoveryCode: { component: RecoveryCodeScreen },
    LoginAddress: { component: LoginAddressScreen },
    UnsyncedChanges: { component: UnsyncedChangesScreen },
    Privacy: { component: PrivacyScreen },
    DeleteAccount: { component: DeleteAccountScreen },
  },
  Overlay: AccountGuard,
};
