import {GlassesFilesScreen} from './GlassesFilesScreen';
import {GlassesGalleryScreen} from './GlassesGalleryScreen';
import {GlassesPairingScreen} from './GlassesPairingScreen';
import {GlassesRecorderScreen} from './GlassesRecorderScreen';

// An invited trainee can use glasses without an account.
export const routes = [
  {name: 'GlassesPairing', component: GlassesPairingScreen, access: 'everyone'},
  {name: 'GlassesRecorder', component: GlassesRecorderScreen, access: 'everyone'},
  {name: 'GlassesGallery', component: GlassesGalleryScreen, access: 'everyone'},
  {name: 'GlassesFiles', component: GlassesFilesScreen, access: 'everyone'},
];
