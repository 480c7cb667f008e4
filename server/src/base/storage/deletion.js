// Stored files are deleted only by the `deleteFiles` job, which a backup can pause.
const PAUSE_LOCK = "hashtext('stepwright file deletion')";
const PAUSE_RETRY_DELAY_MS = 60_000;

/** The `deleteFiles` task. */
export async function runDeletionJob({knex, storage}, {prefix}, {addJob}) {
  // The lock need not be held: a backup that starts later has a dump in which these files are already deleted.
  const {rows} = await knex.raw(`select pg_try_advisory_xact_lock_shared(${PAUSE_LOCK}) as is_allowed`);
  if (rows[0].isAllowed) {
    await storage.deletePrefix(prefix);
  } else {
    await addJob('deleteFiles', {prefix}, {runAt: new Date(Date.now() + PAUSE_RETRY_DELAY_MS)});
  }
}

/** Calls `action` while no worker starts a deletion. Rejects if the pause ended early, with its connection. */
export function withDeletionPaused(knex, action) {
  return knex.transaction(async (transaction) => {
    await transaction.raw(`select pg_advisory_xact_lock(${PAUSE_LOCK})`);
    return action(transaction);
  });
}
