import {getOriginalName} from './fileNames';
import {findSendableOriginal} from './prepareFile';

const FORMAT_VERSION = 2;

export const serializeUploads = (uploads) => JSON.stringify({version: FORMAT_VERSION, uploads});

function getVersion2Status({status, file, isCreated, isReceived}) {
  if (status !== 'queued') {
    return status === 'cancelled' ? 'discarded' : status;
  }
  if (!file) {
    return 'compressing';
  }
  if (!isCreated) {
    return 'creating';
  }
  return isReceived ? 'verifying' : 'sending';
}

/** Version 1 combined its status with three flags, and had no workspaces: a user's own has the user's id. */
async function migrateFromVersion1({isCreated, isReceived, prefersOriginal, ...fields}, files) {
  const originalName = getOriginalName(fields.id, 'mp4');
  const file = fields.file ?? (prefersOriginal ? await findSendableOriginal({originalName}, files) : null);
  return {
    ...fields,
    file,
    originalName,
    workspaceId: fields.kind === 'sop' ? fields.ownerId : null,
    status: getVersion2Status({status: fields.status, file, isCreated, isReceived}),
  };
}

/** Returns the identity of upload `id` from the damaged `text` of a version 1 list, or null if its entry is not whole. */
export function findVersion1Identity(text, id) {
  // An entry starts with its id, and ends before the next entry or with the list.
  const pattern = new RegExp(`\\{"id":"${id}",.*?\\}(?=,\\{"id":|\\]\\}$)`);
  const [entryText] = text.match(pattern) ?? [];
  if (!entryText) {
    return null;
  }
  const {kind, ownerId, createdAt, title, description, markerSecs, inviteToken, revision} = JSON.parse(entryText);
  const details = {createdAt, title, description, markerSecs, inviteToken, revision};
  const workspaceId = kind === 'sop' ? ownerId : null;
  return {id, kind, ownerId, workspaceId, originalName: getOriginalName(id, 'mp4'), ...details};
}

/** Resolves with the uploads of a stored list of any released version. Rejects when `text` is not one. */
export async function parseUploads(text, files) {
  const {version, uploads} = JSON.parse(text);
  if (version === 1) {
    return Promise.all(uploads.map((upload) => migrateFromVersion1(upload, files)));
  }
  if (version !== FORMAT_VERSION) {
    throw new Error(`stored uploads have version ${version}, expected at most ${FORMAT_VERSION}`);
  }
  return uploads;
}
