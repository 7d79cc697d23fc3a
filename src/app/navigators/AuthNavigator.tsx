import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState} from 'react';

import type {AuthRoutes} from '../../features/navigation/authRoutes';
import type {Session} from '../../features/redux/sessionSlice';
import {CreateFacilityScreen} from '../../screens/auth/CreateFacilityScreen';
import {ResetPasswordScreen} from '../../screens/auth/ResetPasswordScreen';
import {SignInLinkScreen} from '../../screens/auth/SignInLinkScreen';
import {SignInScreen} from '../../screens/auth/SignInScreen';
import {SignUpScreen} from '../../screens/auth/SignUpScreen';
import {WaitingScreen} from '../../screens/auth/WaitingScreen';
import {LoadingScreen} from '../../screens/startup/LoadingScreen';
import {NavigationRoot} from './NavigationRoot';
import {renderInErrorBoundary} from './ScreenErrorBoundary';

const Stack = createNativeStackNavigator<AuthRoutes>();

type AuthNavigatorProps = {
  session: Session;
  signInLink: string | null;
  onSignInLinkDone: () => void;
};

export const AuthNavigator = ({session, signInLink, onSignInLinkDone}: AuthNavigatorProps) => {
  const [isCreatingHome, setIsCreatingHome] = useState(false);

  const renderScreens = () => {
    if (signInLink !== null) {
      return (
        <Stack.Screen name="SignInLink">
          {() => <SignInLinkScreen key={signInLink} link={signInLink} onDone={onSignInLinkDone} />}
        </Stack.Screen>
      );
    }
    if (session.status === 'signedOut') {
      return (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp">
            {({route}) => (
              <SignUpScreen
                isNewHome={route.params.isNewHome}
                onSignUp={() => setIsCreatingHome(route.params.isNewHome)}
              />
            )}
          </Stack.Screen>
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </>
      );
    }
    if (session.status !== 'noFacility') {
      return <Stack.Screen name="Loading" component={LoadingScreen} />;
    }
    if (isCreatingHome) {
      return (
        <Stack.Screen name="CreateFacility">
          {() => <CreateFacilityScreen onCancel={() => setIsCreatingHome(false)} />}
        </Stack.Screen>
      );
    }
    return (
      <Stack.Screen name="Waiting">
        {() => <WaitingScreen email={session.email} onCreateHome={() => setIsCreatingHome(true)} />}
      </Stack.Screen>
    );
  };

  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{headerShown: false}} screenLayout={renderInErrorBoundary}>
        {renderScreens()}
      </Stack.Navigator>
    </NavigationRoot>
  );
};
