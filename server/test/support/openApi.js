import {readFileSync} from 'node:fs';
import {parse as parseYaml} from 'yaml';
import {OPENAPI_PATH} from '../../src/base/http/validation.js';

export const OPENAPI = parseYaml(readFileSync(OPENAPI_PATH, 'utf8'));

/** Each operation of openapi.yaml with its `path` and `method`. */
export const OPERATIONS = Object.entries(OPENAPI.paths).flatMap(([path, {parameters, ...methods}]) =>
  Object.entries(methods).map(([method, operation]) => ({...operation, path, method})),
);

/** Whether the operation concerns the workspace of the Workspace-Id header, and no resource that it names. */
export function usesSelectedWorkspace({parameters = []}) {
  return parameters.some((parameter) => parameter.$ref?.endsWith('/WorkspaceId'));
}
