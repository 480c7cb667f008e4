import {createStep} from '../editor/content';

/** A draft step whose id and title are both `id`. */
export function buildStep(id, fields) {
  return {...createStep(), id, title: id, ...fields};
}

/** Content with one step for each character of `stepIds`. `fieldsById` overrides the fields of single steps. */
export function buildContent(stepIds, fieldsById = {}) {
  const steps = [...stepIds].map((id) => buildStep(id, fieldsById[id]));
  return {title: 'Replace the filter', description: '', purpose: '', tools: '', steps, transcript: []};
}
