import {PermissionDeniedError} from '../../features/media/requirePermission';
import {useReasonText} from '../../shared/hooks/useReasonText';
import {ErrorNotice} from '../../shared/ui/Notice';
import {PermissionNotice} from './PermissionNotice';

type MediaErrorNoticeProps = {error: Error};

export const MediaErrorNotice = ({error}: MediaErrorNoticeProps) => {
  const getReasonText = useReasonText();
  return error instanceof PermissionDeniedError ? (
    <PermissionNotice permission={error.permission} />
  ) : (
    <ErrorNotice message={getReasonText(error)} />
  );
};
