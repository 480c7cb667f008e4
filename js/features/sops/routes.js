import {SopDetailScreen} from './detail/SopDetailScreen';
import {StepAnnotationScreen} from './editor/annotation/StepAnnotationScreen';
import {SopCaptionsScreen} from './editor/captions/SopCaptionsScreen';
import {SopCheckScreen} from './editor/check/SopCheckScreen';
import {StepClipScreen} from './editor/clip/StepClipScreen';
import {SopDetailsEditorScreen} from './editor/SopDetailsEditorScreen';
import {SopEditorScreen} from './editor/SopEditorScreen';
import {StepEditorScreen} from './editor/StepEditorScreen';
import {StepImageScreen} from './editor/StepImageScreen';
import {SopHistoryScreen} from './history/SopHistoryScreen';
import {SopRevisionScreen} from './history/SopRevisionScreen';
import {StepPlayerScreen} from './player/StepPlayerScreen';
import {SopApprovalScreen} from './publishing/SopApprovalScreen';
import {SopDocumentScreen} from './publishing/SopDocumentScreen';
import {SopReturnScreen} from './publishing/SopReturnScreen';
import {ReplaceVideoScreen} from './ReplaceVideoScreen';
import {SopOutlineScreen} from './SopOutlineScreen';
import {SopTagsScreen} from './tags/SopTagsScreen';

// iOS's swipe back would compete with the drag handles at the screen's edge, and with gloved taps in the player.
const WITHOUT_SWIPE = {gestureEnabled: false};

/** Every route takes `{sopId}`. The editor's screens open through useOpenEditor, which prepares the draft. */
export const routes = [
  {name: 'SopDetail', component: SopDetailScreen},
  {name: 'SopEditor', component: SopEditorScreen, options: WITHOUT_SWIPE},
  {name: 'SopDetailsEditor', component: SopDetailsEditorScreen},
  {name: 'StepEditor', component: StepEditorScreen},
  {name: 'SopCheck', component: SopCheckScreen},
  {name: 'SopCaptions', component: SopCaptionsScreen},
  {name: 'StepClip', component: StepClipScreen, options: WITHOUT_SWIPE},
  {name: 'StepAnnotation', component: StepAnnotationScreen, options: WITHOUT_SWIPE},
  {name: 'StepImage', component: StepImageScreen},
  {name: 'SopOutline', component: SopOutlineScreen},
  {name: 'ReplaceVideo', component: ReplaceVideoScreen},
  {name: 'SopHistory', component: SopHistoryScreen},
  {name: 'SopRevision', component: SopRevisionScreen},
  {name: 'SopApproval', component: SopApprovalScreen},
  {name: 'SopReturn', component: SopReturnScreen},
  {name: 'SopTags', component: SopTagsScreen},
  {name: 'SopDocument', component: SopDocumentScreen},
  {name: 'StepPlayer', component: StepPlayerScreen, options: WITHOUT_SWIPE},
].map((route) => ({access: 'signedIn', ...route}));
