import type {PermissionName, Permissions} from '../../shared/ports/permissions';

export class PermissionDeniedError extends Error {
  readonly permission: PermissionName;

  constructor(permission: PermissionName) {
    super(`Permission ${permission} was denied`);
    this.permission = permission;
  }
}

export const requirePermission = async (
  permissions: Permissions,
  name: PermissionName,
): Promise<void> => {
  if (!(await permissions.request(name))) {
    throw new PermissionDeniedError(name);
  }
};
