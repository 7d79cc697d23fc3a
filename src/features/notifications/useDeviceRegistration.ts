import {useEffect, useMemo} from 'react';

import {useLanguage} from '../../shared/hooks/useLanguage';
import {useServices} from '../../shared/ports/services';
import {useSession} from '../session/useSession';
import {DeviceRegistration} from './deviceRegistration';

/** Registers the device for pushes while a member is signed in, in the device's language. */
export const useDeviceRegistration = (): void => {
  const services = useServices();
  const session = useSession();
  const language = useLanguage();
  const registration = useMemo(() => new DeviceRegistration(services), [services]);

  const member = session.status === 'ready' ? session.member : undefined;
  const facilityId = member?.facilityId;
  const memberId = member?.id;
  const hasNoMember = session.status === 'signedOut' || session.status === 'noFacility';

  useEffect(() => registration.start(), [registration]);

  useEffect(() => {
    if (facilityId && memberId) {
      registration.setOwner({facilityId, memberId, language});
    } else if (hasNoMember) {
      registration.setOwner(null);
    }
  }, [facilityId, hasNoMember, language, memberId, registration]);
};
