import { ThumbnailFrame } from '../../components/publishing/ThumbnailFrame';
import { StagedThumbnail } from './StagedThumbnail';

export function DraftThumbnail({ draft: { kind, files }, size }) {
  const file = files.find(({ mediaType }) => mediaType !== 'audio');
  return file ? (
    <StagedThumbnail kind={kind} file={file} size={size} />
  ) : (
    <ThumbnailFrame kind={kind} size={size} />
  );
}
