import type { StackScreenProps } from '@react-navigation/stack';
import type { WorkspaceForm } from '@waxwing/core/auth/forms';

export type AuthParamList = {
  Welcome: undefined;
  SignIn: { loginEmail: string };
  LoginCode: { loginEmail: string };
  CreateWorkspace: undefined;
  WorkspaceCode: { form: WorkspaceForm };
  KeySetup: undefined;
  RestoreKeys: undefined;
  ForgotPassphrase: undefined;
  RecoverKeys: undefined;
  KeyReset: undefined;
};

export type AuthScreenProps<Name extends keyof AuthParamList> = StackScreenProps<AuthParamList, Name>;
