import {AssessmentScreen} from './AssessmentScreen';
import {CreateAssessmentScreen} from './create/CreateAssessmentScreen';
import {InviteLinksScreen} from './create/InviteLinksScreen';
import {InvitePlayerScreen} from './invite/InvitePlayerScreen';
import {InviteScreen} from './invite/InviteScreen';
import {CommentScreen} from './result/CommentScreen';
import {CompareScreen} from './result/CompareScreen';
import {ManualScoreScreen} from './result/ManualScoreScreen';
import {NoteScreen} from './result/NoteScreen';
import {ResultScreen} from './result/ResultScreen';

export const routes = [
  {name: 'CreateAssessment', component: CreateAssessmentScreen, access: 'signedIn'},
  {name: 'InviteLinks', component: InviteLinksScreen, access: 'signedIn'},
  {name: 'Assessment', component: AssessmentScreen, access: 'signedIn'},
  {name: 'Result', component: ResultScreen, access: 'signedIn'},
  {name: 'Compare', component: CompareScreen, access: 'signedIn'},
  {name: 'ResultNote', component: NoteScreen, access: 'signedIn'},
  {name: 'StepComment', component: CommentScreen, access: 'signedIn'},
  {name: 'ManualScore', component: ManualScoreScreen, access: 'signedIn'},
  {name: 'Invite', component: InviteScreen, access: 'everyone'},
  {name: 'InvitePlayer', component: InvitePlayerScreen, access: 'everyone'},
];
