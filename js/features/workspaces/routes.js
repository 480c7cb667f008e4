import {GlossaryScreen} from './GlossaryScreen';
import {InviteMemberScreen} from './InviteMemberScreen';
import {TimeZoneScreen} from './TimeZoneScreen';
import {WorkspaceNameScreen} from './WorkspaceNameScreen';
import {WorkspaceScreen} from './WorkspaceScreen';

export const routes = [
  {name: 'Workspace', component: WorkspaceScreen},
  {name: 'WorkspaceName', component: WorkspaceNameScreen},
  {name: 'InviteMember', component: InviteMemberScreen},
  {name: 'TimeZone', component: TimeZoneScreen},
  {name: 'Glossary', component: GlossaryScreen},
].map((route) => ({access: 'signedIn', ...route}));
