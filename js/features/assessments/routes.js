import {AssessmentScreen} from './AssessmentScreen';
import {AssignedScreen} from './assign/AssignedScreen';
import {AssignScreen} from './assign/AssignScreen';
import {CreateAssessmentScreen} from './create/CreateAssessmentScreen';
import {InvitePlayerScreen} from './invite/InvitePlayerScreen';
import {InviteScreen} from './invite/InviteScreen';
import {MissedStepsScreen} from './MissedStepsScreen';
import {CommentScreen} from './result/CommentScreen';
import {CompareScreen} from './result/CompareScreen';
import {ManualScoreScreen} from './result/ManualScoreScreen';
import {NoteScreen} from './result/NoteScreen';
import {ObservationScreen} from './result/ObservationScreen';
import {ResultScreen} from './result/ResultScreen';

export const routes = [
  {name: 'CreateAssessment', component: CreateAssessmentScreen, access: 'signedIn'},
  {name: 'Assign', component: AssignScreen, access: 'signedIn'},
  {name: 'Assigned', component: AssignedScreen, access: 'signedIn'},
  {name: 'Observation', component: ObservationScreen, access: 'signedIn'},
  {name: 'MissedSteps', component: MissedStepsScreen, access: 'signedIn'},
  {name: 'Assessment', component: AssessmentScreen, access: 'signedIn'},
  {name: 'Result', component: ResultScreen, access: 'signedIn'},
  {name: 'Compare', component: CompareScreen, access: 'signedIn'},
  {name: 'ResultNote', component: NoteScreen, access: 'signedIn'},
  {name: 'StepComment', component: CommentScreen, access: 'signedIn'},
  {name: 'ManualScore', component: ManualScoreScreen, access: 'signedIn'},
  {name: 'Invite', component: InviteScreen, access: 'everyone'},
  {name: 'InvitePlayer', component: InvitePlayerScreen, access: 'everyone'},
];
