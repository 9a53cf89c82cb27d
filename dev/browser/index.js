import { browserLocalPersistence } from 'firebase/auth';
import { contacts } from './contacts';
import { fileSharing } from './fileSharing';
import { liveMedia } from './liveMedia';
import { localFiles } from './localFiles';
import { network } from './network';
import { screenCapture } from './screenCapture';

export const device = {
  host: '127.0.0.1',
  previewPort: Number(window.location.port),
  authPersistence: browserLocalPersistence,
  adapters: { contacts, fileSharing, liveMedia, localFiles, network, screenCapture },
};
