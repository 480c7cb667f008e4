import {GroupNameScreen} from './groups/GroupNameScreen';
import {GroupScreen} from './groups/GroupScreen';
import {GroupsScreen} from './groups/GroupsScreen';
import {ImportScreen} from './import/ImportScreen';
import {TraineeFormScreen} from './profile/TraineeFormScreen';
import {TraineeScreen} from './profile/TraineeScreen';

export const routes = [
  {name: 'Trainee', component: TraineeScreen},
  {name: 'TraineeForm', component: TraineeFormScreen},
  {name: 'ImportTrainees', component: ImportScreen},
  {name: 'Groups', component: GroupsScreen},
  {name: 'Group', component: GroupScreen},
  {name: 'GroupName', component: GroupNameScreen},
].map((route) => ({access: 'signedIn', ...route}));
