import {useDeviceRegistration} from '../features/notifications/useDeviceRegistration';
import {useSession} from '../features/session/useSession';
import {MemberApp} from './MemberApp';
import {AuthNavigator} from './navigators/AuthNavigator';
import {useSignInLink} from './useSignInLink';

export const AuthGate = () => {
  const session = useSession();
  const {signInLink, clearSignInLink} = useSignInLink();
  useDeviceRegistration();

  if (session.status === 'ready' && signInLink === null) {
    return <MemberApp key={session.member.id} />;
  }
  return (
    <AuthNavigator session={session} signInLink={signInLink} onSignInLinkDone={clearSignInLink} />
  );
};
