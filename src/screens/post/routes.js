import { DataSaverScreen } from './DataSaverScreen';
import { EditCaptionScreen } from './EditCaptionScreen';
import { ImageViewerScreen } from './ImageViewerScreen';
import { PostDetailScreen } from './PostDetailScreen';
import { SavedPostsScreen } from './SavedPostsScreen';
import { ShortVideosScreen } from './ShortVideosScreen';

export const postRoutes = [
  { name: 'PostDetail', component: PostDetailScreen, path: 'post/:postId' },
  { name: 'ImageViewer', component: ImageViewerScreen, presentation: 'fullScreen' },
  { name: 'ShortVideos', component: ShortVideosScreen },
  { name: 'EditCaption', component: EditCaptionScreen },
  { name: 'SavedPosts', component: SavedPostsScreen },
  { name: 'DataSaver', component: DataSaverScreen },
];
