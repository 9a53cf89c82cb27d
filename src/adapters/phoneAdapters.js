import { contacts } from './contacts';
import { fileSharing } from './fileSharing';
import { liveMedia } from './liveMedia';
import { localFiles } from './localFiles';
import { network } from './network';
import { screenCapture } from './screenCapture';

/** The adapters that wrap a capability of the phone. */
export const phoneAdapters = {
  contacts,
  fileSharing,
  liveMedia,
  localFiles,
  network,
  screenCapture,
};
