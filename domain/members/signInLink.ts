const APP_ID = 'care.laylak.app';

const DEFAULT_HOSTING_DOMAIN = /\.(firebaseapp\.com|web\.app)$/;

export type SignInLinkSettings = {
  url: string;
  handleCodeInApp: true;
  iOS: {bundleId: string};
  android: {packageName: string};
  linkDomain?: string;
};

/** Builds Firebase's ActionCodeSettings. `linkDomain` is accepted for custom domains only. */
export const buildSignInLinkSettings = (linkDomain: string): SignInLinkSettings => ({
  url: `https://${linkDomain}/invitation`,
  handleCodeInApp: true,
  iOS: {bundleId: APP_ID},
  android: {packageName: APP_ID},
  ...(!DEFAULT_HOSTING_DOMAIN.test(linkDomain) && {linkDomain}),
});
