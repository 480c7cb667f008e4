import {useEffect, useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectUserId, selectWorkspaceId, selectWorkspaces} from '../../base/api/sessionSlice';
import {useUser} from '../../base/api/useUser';
import {useServices} from '../../base/ServicesContext';
import {isAvailableTo, isQueued, isTransferring} from './uploadMachine';

const UNCREATED_STATUSES = ['draft', 'compressing', 'creating'];
const FINISHED_ROW_STATUSES = ['ready', 'scored'];

const isListed = ({status}) => status !== 'recording' && status !== 'discarded';

/** Every upload of the current user, in any status and workspace, newest first. */
function useOwnUploads() {
  const uploadsById = useSelector((state) => state.uploads.byId);
  const userId = useSelector(selectUserId);
  return useMemo(
    () =>
      Object.values(uploadsById)
        .filter((upload) => isAvailableTo(upload, userId))
        .reverse(),
    [uploadsById, userId],
  );
}

/**
 * The current user's recordings that the server has not stored, newest first: attempts, the SOPs of the selected
 * workspace, and those of a workspace that the user has left. Progress is not part of them, so it re-renders no list.
 * @param {{kind?: 'sop' | 'attempt', inviteToken?: string}} [filter]
 * @returns {import('./uploadMachine').Upload[]}
 */
export function useUploads({kind, inviteToken} = {}) {
  const uploads = useOwnUploads();
  const workspaceId = useSelector(selectWorkspaceId);
  const workspaces = useSelector(selectWorkspaces);
  return useMemo(() => {
    const otherWorkspaceIds = workspaces.map(({id}) => id).filter((id) => id !== workspaceId);
    return uploads
      .filter((upload) => isListed(upload) && !otherWorkspaceIds.includes(upload.workspaceId))
      .filter((upload) => (!kind || upload.kind === kind) && (!inviteToken || upload.inviteToken === inviteToken));
  }, [uploads, workspaces, workspaceId, kind, inviteToken]);
}

/** Whether the server's `row` is ahead of `upload`. The phone keeps its copy until the video has been converted. */
function isSuperseded(upload, row) {
  if (upload.replacedSopId) {
    return isQueued(upload) && !isTransferring(upload);
  }
  const hasVideo = row && row.status !== 'uploading' && (row.status !== 'failed' || !isTransferring(upload));
  return isQueued(upload) && Boolean(hasVideo);
}

/**
 * Merges `useUploads(filter)` with the server's SOPs or attempts, so that each recording is shown once and a discarded
 * one not at all. Only a finished row whose video failed to convert is shown beside its upload. Returns the `uploads`
 * and the `rows` to show.
 */
export function useMergedUploads(rows, filter) {
  const ownUploads = useOwnUploads();
  const listedUploads = useUploads(filter);
  return useMemo(() => {
    const findRow = (upload) => rows.find(({id}) => id === upload.id);
    const uploads = listedUploads.filter((upload) => !isSuperseded(upload, findRow(upload)));
    const unfinishedUploads = uploads.filter((upload) => !FINISHED_ROW_STATUSES.includes(findRow(upload)?.status));
    const hiddenIds = [...unfinishedUploads, ...ownUploads.filter(({status}) => status === 'discarded')].map(
      ({id}) => id,
    );
    return {uploads, rows: rows.filter(({id}) => !hiddenIds.includes(id))};
  }, [rows, listedUploads, ownUploads]);
}

/**
 * Like `useMergedUploads` for the attempts of an invite's query. Recordings made through an earlier link move to this
 * one, once the server has confirmed it: a cached invite may be the replaced one.
 */
export function useInviteUploads(inviteToken, {data: invite, isSuccess, isFetchedAfterMount}) {
  const {uploadQueue, platform} = useServices();
  const uploadCount = useOwnUploads().length;
  const isConfirmed = isSuccess && isFetchedAfterMount;
  useEffect(() => {
    if (isConfirmed) {
      uploadQueue.updateInvite(inviteToken, invite).catch(platform.crashReports.recordError);
    }
  }, [uploadQueue, platform, inviteToken, invite, isConfirmed, uploadCount]);
  return useMergedUploads(invite?.attempts ?? [], {kind: 'attempt', inviteToken});
}

/** The new video of an SOP, until the server has received it or the user has discarded it. */
export function useReplacementUpload(sopId) {
  return useUploads({kind: 'sop'}).find((upload) => upload.replacedSopId === sopId && !isSuperseded(upload));
}

/** The workspace's SOPs on the server, plus the recordings that will become one as far as the plan has room. */
export function useUsedSopCount() {
  const {sopCount = 0, sopLimit} = useUser() ?? {};
  const localCount = useUploads({kind: 'sop'}).filter(
    ({status, replacedSopId}) => UNCREATED_STATUSES.includes(status) && !replacedSopId,
  ).length;
  return Math.max(sopCount, Math.min(sopCount + localCount, sopLimit ?? Infinity));
}

/** The number of recordings, in any workspace, that stop uploading if the user signs out. */
export function useUnsentCount() {
  return useOwnUploads().filter((upload) => isListed(upload) && upload.ownerId !== null).length;
}
