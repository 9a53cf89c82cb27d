/**
 * Keeps one connection open for each target that `setTargets` was last given.
 * @param {(target: { key: string }) => { close: Function }} openConnection
 */
export function createConnectionSet(openConnection) {
  const connectionsByKey = new Map();
  return {
    setTargets(targets) {
      for (const [key, connection] of connectionsByKey) {
        if (targets.some((target) => target.key === key)) continue;
        connectionsByKey.delete(key);
        connection.close();
      }
      for (const target of targets) {
        if (!connectionsByKey.has(target.key)) {
          connectionsByKey.set(target.key, openConnection(target));
        }
      }
    },
    listConnections: () => [...connectionsByKey.values()],
  };
}
