import { CommentsScreen } from './CommentsScreen';

export const commentRoutes = [{ name: 'Comments', component: CommentsScreen }];
