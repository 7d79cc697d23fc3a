import type {NativeStackScreenProps} from '@react-navigation/native-stack';

/** The screens before a member's session is ready. */
export type AuthRoutes = {
  Loading: undefined;
  SignIn: undefined;
  SignUp: {isNewHome: boolean};
  ResetPassword: {email: string};
  SignInLink: undefined;
  Waiting: undefined;
  CreateFacility: undefined;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;
