import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

export const screenCapture = {
  /** Blocks or allows screenshots and screen recordings of the whole app. */
  setBlocked: (isBlocked) => (isBlocked ? preventScreenCaptureAsync() : allowScreenCaptureAsync()),
};
