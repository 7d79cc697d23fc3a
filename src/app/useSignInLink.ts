import {useEffect, useState} from 'react';
import {Linking} from 'react-native';

import {isSignInLink} from '../features/api/authApi';
import {useServices} from '../shared/ports/services';

/** Holds the invitation link that started or resumed the app, until it has been handled. */
export const useSignInLink = (): {signInLink: string | null; clearSignInLink: () => void} => {
  const {backend} = useServices();
  const [signInLink, setSignInLink] = useState<string | null>(null);

  useEffect(() => {
    const handleUrl = (url: string | null | undefined) => {
      if (url && isSignInLink(backend, url)) {
        setSignInLink(url);
      }
    };
    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({url}) => handleUrl(url));
    return () => subscription.remove();
  }, [backend]);

  return {signInLink, clearSignInLink: () => setSignInLink(null)};
};
