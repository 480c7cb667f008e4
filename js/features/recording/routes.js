import {RecorderScreen} from './RecorderScreen';
import {RecordingDetailsScreen} from './RecordingDetailsScreen';

export const routes = [
  // A hand that holds the phone by its edge must not swipe the recorder away.
  {name: 'Recorder', component: RecorderScreen, access: 'everyone', options: {gestureEnabled: false}},
  {name: 'RecordingDetails', component: RecordingDetailsScreen, access: 'everyone'},
];
