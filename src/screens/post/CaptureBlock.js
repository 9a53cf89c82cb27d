import { useCaptureBlock } from '../../hooks/playback/useCaptureBlock';

/** Blocks screen capture while the post's exclusive media is shown. */
export function CaptureBlock({ post }) {
  return post.access === 'exclusive' && !post.isLocked ? <ActiveBlock /> : null;
}

function ActiveBlock() {
  useCaptureBlock();
  return null;
}
