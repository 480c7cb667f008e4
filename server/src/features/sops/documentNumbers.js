// Each function needs the workspace to be locked.
import {ApiError} from '../../base/errors.js';

const formatDocumentNumber = (number) => `SOP-${String(number).padStart(3, '0')}`;

function findSopByNumber(transaction, workspaceId, documentNumber) {
  return transaction('sops').where({workspaceId, documentNumber}).first('id');
}

/** Returns the next number of the workspace's series that no member has typed. A deleted SOP's is not used again. */
export async function allocateDocumentNumber(transaction, {id, lastDocumentNumber}) {
  let number = lastDocumentNumber + 1;
  while (await findSopByNumber(transaction, id, formatDocumentNumber(number))) {
    number += 1;
  }
  await transaction('workspaces').where({id}).update({lastDocumentNumber: number});
  return formatDocumentNumber(number);
}

export async function requireUnusedDocumentNumber(transaction, sop, documentNumber) {
  const holder = await findSopByNumber(transaction, sop.workspaceId, documentNumber);
  if (holder && holder.id !== sop.id) {
    throw new ApiError('document_number_in_use', `documentNumber "${documentNumber}" belongs to SOP ${holder.id}`);
  }
}
