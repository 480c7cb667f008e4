const CACHE_V1_PREFIX = 'offlineCache.v1.';

/** Version 1 had no publishing: a link showed the latest revision. The next request replaces these values. */
function addPublishingFields(sop) {
  const {revision, reviewedAt, reviewedBy} = sop;
  return {
    ...sop,
    publishingState: reviewedAt ? 'published' : 'draft',
    publishedRevision: reviewedAt ? revision : null,
    published: reviewedAt ? {revision, reviewedAt, reviewedBy} : null,
    isAiDraft: !reviewedAt,
    canPublish: true,
    canDelete: true,
  };
}

/** Version 1 had no `outcome`. A pass with any doubt counts as needing review until the next request. */
function addOutcome(attempt) {
  if (attempt?.status !== 'scored') {
    return attempt;
  }
  if (!attempt.passed) {
    return {...attempt, outcome: 'not_passed'};
  }
  if (attempt.criticalMissCount > 0) {
    return {...attempt, outcome: 'critical_step_missed'};
  }
  return {...attempt, outcome: attempt.needsReview ? 'needs_review' : 'passed'};
}

/** Returns the `[queryHash, data]` of a cached query in version 2. */
function migrateCachedQuery(queryHash, data) {
  if (queryHash === '["sops",""]') {
    const pages = data.pages.map((page) => ({...page, items: page.items.map(addPublishingFields)}));
    return ['["sops",{}]', {...data, pages}];
  }
  if (queryHash.startsWith('["assessments","list",')) {
    const migrateItem = (item) => ({...item, attempt: addOutcome(item.attempt)});
    return [queryHash, {...data, pages: data.pages.map((page) => ({...page, items: page.items.map(migrateItem)}))}];
  }
  if (queryHash.startsWith('["assessments","invite",')) {
    return [queryHash, {...data, attempts: data.attempts.map(addOutcome)}];
  }
  return [queryHash, queryHash.startsWith('["sop",') ? addPublishingFields(data) : data];
}

/** Returns the `[key, value]` that replaces a version 1 entry. An account's first workspace has the account's id. */
async function migrateEntry(storage, key) {
  const value = JSON.parse(await storage.getItem(key));
  if (key === 'sopDrafts.v1') {
    const drafts = Object.entries(value).map(([sopId, draft]) => [sopId, {...draft, workspaceId: draft.ownerId}]);
    return ['sopDrafts.v2', Object.fromEntries(drafts)];
  }
  const workspaceId = JSON.parse(await storage.getItem('session.v1'))?.user?.id ?? null;
  const [queryHash, data] = migrateCachedQuery(key.slice(CACHE_V1_PREFIX.length), value);
  return [`offlineCache.v2.${workspaceId}.${queryHash}`, data];
}

/**
 * Rewrites the drafts and the offline cache of an earlier release. An entry is removed after its replacement is
 * written, so an interrupted migration continues at the next launch.
 */
export async function migrateStorage({storage, crashReports}) {
  const keys = await storage.getAllKeys();
  for (const key of keys.filter((name) => name === 'sopDrafts.v1' || name.startsWith(CACHE_V1_PREFIX))) {
    try {
      const [newKey, value] = await migrateEntry(storage, key);
      await storage.setItem(newKey, JSON.stringify(value));
      await storage.removeItem(key);
    } catch (error) {
      crashReports.recordError(error);
    }
  }
}
