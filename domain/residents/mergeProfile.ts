import {differenceWith, isEqual, pick} from 'es-toolkit';

import type {Resident} from './resident';

export const PROFILE_FIELDS = [
  'fullName',
  'birthDate',
  'room',
  'unit',
  'admittedAt',
  'allergies',
  'allergiesAsked',
  'resuscitation',
  'emergencyNotes',
  'history',
  'contacts',
] as const;

export type ProfileField = (typeof PROFILE_FIELDS)[number];

export type EditableProfile = Pick<Resident, ProfileField>;

/** `base` is the profile that both editors started from. */
export type ProfileVersions = {
  base: EditableProfile;
  local: EditableProfile;
  remote: EditableProfile;
};

export type ProfileMerge = {
  merged: EditableProfile;
  /** The fields that the remote editor changed to something other than the local value. */
  remoteChanges: ProfileField[];
  /** Single values that both editors changed. `merged` holds the local one. */
  conflicts: ProfileField[];
};

export const pickProfile = (resident: Resident): EditableProfile => pick(resident, PROFILE_FIELDS);

const countOccurrences = <Item>(items: Item[], item: Item): number =>
  items.filter(candidate => isEqual(candidate, item)).length;

/** Applies the remote editor's additions and removals to the local list. */
const mergeList = <Item>(
  versions: ProfileVersions,
  getItems: (profile: EditableProfile) => Item[],
): Item[] => {
  const base = getItems(versions.base);
  const local = getItems(versions.local);
  const remote = getItems(versions.remote);
  if (isEqual(base, local)) {
    return remote;
  }
  const removed = differenceWith(base, remote, isEqual);
  // Occurrences are counted, because a history can repeat a line such as "Fall, no injury".
  const added = remote.filter((item, index) => {
    const knownCount = Math.max(countOccurrences(base, item), countOccurrences(local, item));
    return countOccurrences(remote.slice(0, index + 1), item) > knownCount;
  });
  return [...differenceWith(local, removed, isEqual), ...added];
};

/** A three-way merge. Lists merge by item and long texts by line, so they never conflict. */
export const mergeProfile = (versions: ProfileVersions): ProfileMerge => {
  const {base, local, remote} = versions;
  const remoteChanges = PROFILE_FIELDS.filter(
    field => !isEqual(remote[field], base[field]) && !isEqual(remote[field], local[field]),
  );
  const remoteOnlyChanges = remoteChanges.filter(field => isEqual(local[field], base[field]));
  const mergedLists = {
    allergies: mergeList(versions, profile => profile.allergies),
    contacts: mergeList(versions, profile => profile.contacts),
    history: mergeList(versions, profile => profile.history.split('\n')).join('\n'),
    emergencyNotes: mergeList(versions, profile => profile.emergencyNotes.split('\n')).join('\n'),
  };

  return {
    merged: {...local, ...pick(remote, remoteOnlyChanges), ...mergedLists},
    remoteChanges,
    conflicts: remoteChanges.filter(
      field => !remoteOnlyChanges.includes(field) && !(field in mergedLists),
    ),
  };
};
