import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectUserId} from '../../base/api/sessionSlice';
import {useUser} from '../../base/api/useUser';
import {isAvailableTo} from './uploadsSlice';

const LISTED_STATUSES = ['draft', 'queued', 'failed'];

/**
 * The current user's recordings that the server has not stored, newest first. Progress is not part of them, so it
 * re-renders no list.
 * @param {{kind?: 'sop' | 'attempt', inviteToken?: string}} [filter]
 * @returns {import('./uploadsSlice').Upload[]}
 */
export function useUploads({kind, inviteToken} = {}) {
  const uploadsById = useSelector((state) => state.uploads.byId);
  const userId = useSelector(selectUserId);
  return useMemo(
    () =>
      Object.values(uploadsById)
        .filter((upload) => LISTED_STATUSES.includes(upload.status) && isAvailableTo(upload, userId))
        .filter((upload) => (!kind || upload.kind === kind) && (!inviteToken || upload.inviteToken === inviteToken))
        .reverse(),
    [uploadsById, userId, kind, inviteToken],
  );
}

/** The user's SOPs on the server, plus the recordings that will become one. */
export function useUsedSopCount() {
  const localCount = useUploads({kind: 'sop'}).filter(({isCreated}) => !isCreated).length;
  return (useUser()?.sopCount ?? 0) + localCount;
}

/** The number of recordings that stop uploading if the user signs out. */
export function useUnsentCount() {
  return useUploads().filter(({ownerId}) => ownerId !== null).length;
}
