import {useSelector} from 'react-redux';
import {selectWorkspace, selectWorkspaces} from '../../base/api/sessionSlice';

/** @returns {import('../../base/api/schema').Workspace | null} The selected workspace; null until it was first listed. */
export function useWorkspace() {
  return useSelector(selectWorkspace);
}

export function useHasSeveralWorkspaces() {
  return useSelector(selectWorkspaces).length > 1;
}

/** Tells whether to offer an action. Until the workspace is listed it is offered, and the server decides. */
export function useHasPermission(permission) {
  return useWorkspace()?.permissions.includes(permission) ?? true;
}

export function getWorkspaceName(workspace, getText) {
  return workspace.name || getText('workspaces.unnamed');
}

export function describeMembership({role, memberCount}, getText) {
  return `${getText(`workspaces.role.${role}`)} · ${getText('workspaces.memberCount', {count: memberCount})}`;
}
