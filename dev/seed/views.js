import { VIEW_SOURCES } from '../../functions/common/discovery.js';
import { VIEWERS } from './accounts.js';

export async function seedViews({ backend, users, posts }) {
  await Promise.all(
    VIEWERS.map(({ handle }, viewerIndex) => {
      // The earlier a source is in VIEW_SOURCES, the more views it gets.
      const views = posts.map(({ id }, postIndex) => ({
        postId: id,
        source: VIEW_SOURCES[viewerIndex % (1 + ((viewerIndex + postIndex) % VIEW_SOURCES.length))],
      }));
      return backend.callAs(users[handle], 'recordViews', { views });
    }),
  );
}
