import {useTranslation} from 'react-i18next';

import type {PermissionName} from '../../shared/ports/permissions';
import {useServices} from '../../shared/ports/services';
import {ErrorNotice} from '../../shared/ui/Notice';

type PermissionNoticeProps = {permission: PermissionName};

/** Explains a denied permission, with a link to the system's settings. */
export const PermissionNotice = ({permission}: PermissionNoticeProps) => {
  const {t} = useTranslation('media');
  const {permissions} = useServices();
  return (
    <ErrorNotice
      message={t(`denied.${permission}`)}
      action={{label: t('openSettings'), onPress: () => permissions.openSettings()}}
    />
  );
};
