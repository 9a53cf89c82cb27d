import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { create } from 'zustand';
import { reportError } from '../adapters/crashReporting';
import { getAdapters } from '../adapters/registry';
import { signPostMediaUrl } from '../services/postService';
import { createLinkRenewer } from '../utils/linkRenewer';
import { clampPosition, getPostTitle } from '../utils/postDisplay';
import { showErrorToast } from './overlayStore';
import { getSavedPosition, savePosition } from './playbackPositionStore';
import { invalidatePosts } from './postCache';

// Lock-screen controls require `doNotMix`.
const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};
// By default iOS deactivates the audio session 100 ms after a pause, which would stop the video,
// recorder or live room that requested the pause.
const PLAYER_OPTIONS = { updateInterval: 250, keepAudioSessionActive: true };

/** The one audio post that is loaded. `isLoading` means that a URL is being signed or opened. */
export const useAudioPlayerStore = create(() => ({
  post: null,
  isPlaying: false,
  isLoading: false,
  positionSec: 0,
  rate: 1,
}));

const { getState, setState } = useAudioPlayerStore;

/** @type {?{ renewer: object, player?: AudioPlayer, subscription?: object, isSeekPending?: boolean }} */
let session = null;

export function applyPlaybackAudioMode() {
  setAudioModeAsync(AUDIO_MODE).catch(reportError);
}

export function playAudio(post) {
  if (getState().post?.id !== post.id || !session) openSession(post);
  setState({ isPlaying: true });
  applyPlaybackAudioMode();
  session.renewer.ensureUrl();
  if (!getState().isLoading) session.player.play();
}

export function pauseAudio() {
  setState({ isPlaying: false });
  session?.player?.pause();
}

export function seekAudio(post, targetSec) {
  const positionSec = clampPosition(targetSec, post.durationSec);
  if (getState().post?.id !== post.id || !session) playAudio(post);
  setState({ positionSec });
  session.renewer.ensureUrl();
  if (!getState().isLoading) session.player.seekTo(positionSec, 0, 0).catch(reportError);
}

export function setAudioRate(rate) {
  setState({ rate });
  session?.player?.setPlaybackRate(rate, 'high');
}

export function stopAudio() {
  closeSession();
  setState({ post: null });
}

function openSession(post) {
  closeSession();
  const renewer = createLinkRenewer({
    link: post.media[0].full,
    signUrl: signPostMediaUrl,
    getTime: () => getAdapters().clock.now(),
    onUrl: (url) => session?.renewer === renewer && loadUrl(url),
    onError: (error) => session?.renewer === renewer && handleSigningError(error),
  });
  session = { renewer };
  setState({ post, isLoading: true, positionSec: getSavedPosition(post.id) });
}

function closeSession() {
  const { player, subscription } = session ?? {};
  session = null;
  setState({ isPlaying: false, isLoading: false });
  if (!player) return;
  subscription.remove();
  player.pause();
  player.clearLockScreenControls();
  player.remove();
  player.release();
}

function loadUrl(uri) {
  setState({ isLoading: true });
  session.isSeekPending = true;
  if (session.player) {
    // Muted and not paused, because iOS suspends a background app whose audio has stopped.
    session.player.muted = true;
    session.player.replace({ uri });
    return;
  }
  const { post } = getState();
  const player = createAudioPlayer({ uri }, PLAYER_OPTIONS);
  session.player = player;
  session.subscription = player.addListener('playbackStatusUpdate', handleStatus);
  player.setActiveForLockScreen(
    true,
    { title: getPostTitle(post), artist: post.author.displayName, artworkUrl: getArtworkUrl(post) },
    { showSeekBackward: true, showSeekForward: true },
  );
}

/** The system caches artwork, so an exclusive cover is not handed to it. */
function getArtworkUrl({ access, media }) {
  return access === 'free' ? media[0].feed?.url : undefined;
}

function handleStatus({ error, playing, isBuffering, currentTime, didJustFinish }) {
  const { post, isLoading, isPlaying } = getState();
  if (error) return failSession({ reason: 'playback-failed' });
  if (session.isSeekPending && session.player.isLoaded) resumePosition(session).catch(reportError);
  if (isLoading) return;

  savePosition(post, currentTime);
  if (didJustFinish) return stopAudio();
  setState({ isPlaying: isBuffering ? isPlaying : playing, positionSec: currentTime });
  if (playing) session.renewer.ensureUrl();
}

async function resumePosition(loadedSession) {
  const { player } = loadedSession;
  loadedSession.isSeekPending = false;
  const { positionSec } = getState();
  if (positionSec > 0) await player.seekTo(positionSec, 0, 0);
  if (session !== loadedSession) return;

  const { isPlaying, rate } = getState();
  player.muted = false;
  player.setPlaybackRate(rate, 'high');
  // iOS restarts a replaced source by itself, even if it was paused while loading.
  if (isPlaying) player.play();
  else player.pause();
  setState({ isLoading: false });
}

/** While the network is down, buffered audio keeps playing and the renewer retries. */
function handleSigningError(error) {
  if (error.reason === 'unreachable' && session.player) return;
  failSession(error);
  if (error.reason === 'unreachable') return;
  stopAudio();
  invalidatePosts();
}

/** Keeps the post in the mini player, where Play opens a new session at the saved position. */
function failSession(error) {
  closeSession();
  showErrorToast(error);
}
