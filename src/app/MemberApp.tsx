import {MessagingProvider} from '../features/messages/MessagingProvider';
import {OfflineCopyKeeper} from '../features/offlineCopy/OfflineCopyKeeper';
import {SyncBannerLayout} from '../widgets/outbox/SyncBannerLayout';
import {MemberNavigator} from './navigators/MemberNavigator';
import {NavigationRoot} from './navigators/NavigationRoot';
import {NotificationHandler} from './NotificationHandler';
import {LINKING} from './routes/linking';

/** Everything that runs while an active member is signed in. */
export const MemberApp = () => (
  <MessagingProvider>
    <NavigationRoot linking={LINKING}>
      <SyncBannerLayout>
        <MemberNavigator />
      </SyncBannerLayout>
      <OfflineCopyKeeper />
      <NotificationHandler />
    </NavigationRoot>
  </MessagingProvider>
);
