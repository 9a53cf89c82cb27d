import { Image } from 'expo-image';
import { useMediaUrl } from '../hooks/useMediaUrl';
import { motion } from '../theme';

/**
 * Draws a media link: `{ key, url?, expiresAt? }`. A missing or expired URL is signed again.
 * @param {string} [props.preview] Data URI shown until the image has loaded.
 * @param {boolean} [props.isExclusive] Keeps the image out of the disk cache.
 */
export function MediaImage({ link, preview, isExclusive = false, ...props }) {
  const url = useMediaUrl(link);
  return (
    <Image
      source={url ? { uri: url, cacheKey: link.key } : null}
      recyclingKey={link?.key}
      placeholder={preview ? { uri: preview } : null}
      placeholderContentFit={props.contentFit ?? 'cover'}
      cachePolicy={isExclusive ? 'memory' : 'memory-disk'}
      transition={motion.fadeMs}
      {...props}
    />
  );
}
