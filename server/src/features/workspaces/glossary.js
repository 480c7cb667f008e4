const MAX_SUGGESTION_COUNT = 20;

/** The terms that the speech recognizer is told. */
export async function getGlossary(knex, workspaceId) {
  return (await knex('workspaces').where({id: workspaceId}).first('glossary'))?.glossary ?? [];
}

/** @param {{term: string, replacedText: string}[]} corrections */
export async function recordCorrections(knex, workspaceId, corrections) {
  for (const {term, replacedText} of corrections) {
    await knex('glossarySuggestions')
      .insert({workspaceId, termKey: term.toLowerCase(), term, replacedText})
      .onConflict(['workspaceId', 'termKey'])
      .merge({replacedText, correctionCount: knex.raw('glossary_suggestions.correction_count + 1')});
  }
}

export async function listSuggestions(knex, workspaceId) {
  const glossaryKeys = (await getGlossary(knex, workspaceId)).map((term) => term.toLowerCase());
  return knex('glossarySuggestions')
    .where({workspaceId, isDismissed: false})
    .whereNotIn('termKey', glossaryKeys)
    .orderBy([{column: 'correctionCount', order: 'desc'}, 'termKey'])
    .limit(MAX_SUGGESTION_COUNT)
    .select('id', 'term', 'replacedText', 'correctionCount');
}

export function findSuggestion(knex, id) {
  return knex('glossarySuggestions').where({id}).first();
}

export async function dismissSuggestion(knex, id) {
  await knex('glossarySuggestions').where({id}).update({isDismissed: true});
}
