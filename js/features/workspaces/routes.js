import {GlossaryScreen} from './GlossaryScreen';
import {InviteMemberScreen} from './InviteMemberScreen';
import {WorkspaceNameScreen} from './WorkspaceNameScreen';
import {WorkspaceScreen} from './WorkspaceScreen';

export const routes = [
  {name: 'Workspace', component: WorkspaceScreen},
  {name: 'WorkspaceName', component: WorkspaceNameScreen},
  {name: 'InviteMember', component: InviteMemberScreen},
  {name: 'Glossary', component: GlossaryScreen},
].map((route) => ({access: 'signedIn', ...route}));
