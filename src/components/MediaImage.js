import { Image } from 'expo-image';
import { useImageSource } from '../hooks/useImageSource';
import { motion } from '../theme';

/**
 * Draws a media link: `{ key, url?, expiresAt? }`. A missing or expired URL is signed again.
 * @param {string} [props.preview] Data URI shown until the image has loaded.
 * @param {boolean} [props.isExclusive] Keeps the image out of the disk cache.
 */
export function MediaImage({ link, preview, isExclusive = false, ...props }) {
  const { source, cachePolicy } = useImageSource(link, isExclusive);
  return (
    <Image
      source={source}
      recyclingKey={link?.key}
      placeholder={preview ? { uri: preview } : null}
      placeholderContentFit={props.contentFit ?? 'cover'}
      cachePolicy={cachePolicy}
      transition={motion.fadeMs}
      {...props}
    />
  );
}
