import { expect } from '../support/app.js';

/** Records the page's peer connections and captured tracks, for the other functions of this file. */
export function recordMedia(page) {
  return page.evaluate(recordMediaObjects);
}

/** Sums the WebRTC statistics of the page's connected peers. */
export function getMediaStats(page) {
  return page.evaluate(async () => {
    const peers = globalThis.recordedPeers.filter((peer) => peer.connectionState === 'connected');
    const reports = (await Promise.all(peers.map((peer) => peer.getStats()))).flatMap((stats) => [
      ...stats.values(),
    ]);
    const filterReports = (type) => reports.filter((report) => report.type === type);
    const sumInbound = (field) =>
      filterReports('inbound-rtp').reduce((sum, report) => sum + (report[field] ?? 0), 0);
    const countAudio = (type) => filterReports(type).filter(({ kind }) => kind === 'audio').length;
    return {
      framesDecoded: sumInbound('framesDecoded'),
      audioEnergy: sumInbound('totalAudioEnergy'),
      inboundCount: countAudio('inbound-rtp'),
      outboundCount: countAudio('outbound-rtp'),
    };
  });
}

export function pollMediaStat(page, name) {
  return expect.poll(async () => (await getMediaStats(page))[name], { intervals: [100] });
}

/** Waits until the page receives new sound and, for `video`, decodes new frames. */
export async function expectMedia(page, type = 'video') {
  const before = await getMediaStats(page);
  await pollMediaStat(page, 'audioEnergy').toBeGreaterThan(before.audioEnergy);
  if (type === 'video') {
    await pollMediaStat(page, 'framesDecoded').toBeGreaterThan(before.framesDecoded);
  }
}

export function countLiveCaptureTracks(page) {
  return page.evaluate(
    () => globalThis.recordedTracks.filter((track) => track.readyState === 'live').length,
  );
}

/** Makes the page keep its connections and microphone on, like a modified app that ignores the server. */
export function ignoreServerControls(page) {
  return page.evaluate(() => {
    const ignoreCall = () => {};
    for (const peer of globalThis.recordedPeers) peer.close = ignoreCall;
    for (const track of globalThis.recordedTracks) {
      Object.defineProperties(track, { enabled: { set: ignoreCall }, stop: { value: ignoreCall } });
    }
  });
}

function recordMediaObjects() {
  const { liveMedia } = globalThis.fondlyDev.adapters;
  const { createPeerConnection, captureStream } = liveMedia;
  Object.assign(globalThis, { recordedPeers: [], recordedTracks: [] });
  liveMedia.createPeerConnection = (config) => {
    const peer = createPeerConnection(config);
    // The on-device loopback has no ICE policy, and carries nothing between participants.
    if (config.iceTransportPolicy) globalThis.recordedPeers.push(peer);
    return peer;
  };
  liveMedia.captureStream = async (constraints) => {
    const stream = await captureStream(constraints);
    globalThis.recordedTracks.push(...stream.getTracks());
    return stream;
  };
}
