import NativePushToken from '../../../modules/push-token/src/NativePushToken';
import type {PushMessaging} from '../ports/pushMessaging';

export const pushMessaging: PushMessaging = {
  getToken: async () => (await NativePushToken.getToken()) ?? null,

  deleteToken: () => NativePushToken.deleteToken(),

  subscribeToTokenChanges: listener => {
    const subscription = NativePushToken.onTokenChange(listener);
    return () => subscription.remove();
  },

  subscribeToForegroundPushes: listener => {
    const subscription = NativePushToken.onForegroundPush(listener);
    return () => subscription.remove();
  },

  subscribeToTaps: listener => {
    const reportTappedLink = async (): Promise<void> => {
      const link = await NativePushToken.takeTappedLink();
      if (link) {
        listener(link);
      }
    };
    const subscription = NativePushToken.onTap(reportTappedLink);
    reportTappedLink();
    return () => subscription.remove();
  },
};
