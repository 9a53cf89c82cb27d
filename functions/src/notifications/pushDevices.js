import { createHash } from 'node:crypto';
import { queryRecords } from '../core/records.js';

export const MAX_DEVICE_COUNT = 10;

/** The document id derives from the token, so registering moves a device from its previous account. */
export async function registerPushDevice({ db, clock }, caller, { token, platform, channelId }) {
  const registeredAt = new Date(clock.now());
  await getDeviceRef(db, token).set({
    userId: caller.id,
    token,
    platform,
    channelId: channelId ?? null,
    registeredAt,
  });

  const devices = await queryRecords(queryUserDevices(db, caller.id));
  const surplusDevices = devices
    .sort((first, second) => second.registeredAt - first.registeredAt)
    .slice(MAX_DEVICE_COUNT);
  await Promise.all(surplusDevices.map((device) => getDeviceRef(db, device.token).delete()));
}

export function unregisterPushDevice({ db }, caller, { token }) {
  return db.runTransaction(async (transaction) => {
    const device = await transaction.get(getDeviceRef(db, token));
    if (device.get('userId') === caller.id) transaction.delete(device.ref);
  });
}

export function queryUserDevices(db, userId) {
  return db.collection('pushDevices').where('userId', '==', userId);
}

export function getDeviceRef(db, token) {
  return db.doc(`pushDevices/${createHash('sha256').update(token).digest('hex')}`);
}
