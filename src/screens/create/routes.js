import { ComposeScreen } from './ComposeScreen';
import { CreateSheet } from './CreateSheet';
import { DraftsScreen } from './DraftsScreen';
import { EditScheduledPostScreen } from './EditScheduledPostScreen';
import { RecordAudioScreen } from './RecordAudioScreen';
import { UploadScreen } from './UploadScreen';

export const createRoutes = [
  { name: 'Create', component: CreateSheet, presentation: 'sheet' },
  // iOS's swipe back would compete with dragging a crop or a trim handle.
  { name: 'Compose', component: ComposeScreen, options: { gestureEnabled: false } },
  { name: 'RecordAudio', component: RecordAudioScreen },
  { name: 'Upload', component: UploadScreen },
  { name: 'Drafts', component: DraftsScreen },
  { name: 'EditScheduledPost', component: EditScheduledPostScreen },
];
