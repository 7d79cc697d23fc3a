import {noop} from 'es-toolkit';
import {useEffect, useRef} from 'react';

import type {Announcement} from '../../../domain/announcements/announcement';
import {useServices} from '../../shared/ports/services';
import {saveReadReceipt, useUnopenedAnnouncements} from '../api/announcementsApi';
import {useMember} from '../session/useSession';

/** Records the signed-in member's receipt, unless they have opened `announcement` before. */
export const useReadReceipt = (announcement: Announcement): void => {
  const {backend, clock} = useServices();
  const {facilityId, id: memberId} = useMember();
  const announcementId = announcement.id;
  const isFirstOpening = useUnopenedAnnouncements([announcement]).length > 0;
  // The SDK rolls a refused write back, which would otherwise run the effect in a loop.
  const attemptedIdRef = useRef<string | null>(null);

  useEffect(() => {
    if (!isFirstOpening || attemptedIdRef.current === announcementId) {
      return;
    }
    attemptedIdRef.current = announcementId;
    const receipt = {facilityId, announcementId, memberId, readAt: clock.getNow()};
    // After a failure the announcement stays unread, and the next opening tries again.
    saveReadReceipt(backend, receipt).catch(noop);
  }, [announcementId, backend, clock, facilityId, isFirstOpening, memberId]);
};
