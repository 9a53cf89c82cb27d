import { useWindowDimensions } from 'react-native';
import { Skeleton } from '../Skeleton';

/** The loading placeholder of a full-bleed screen. */
export function MediaSkeleton() {
  const { height } = useWindowDimensions();
  return <Skeleton height={height} />;
}
