/** Deletes every document and account of a project from the emulators. */
export async function clearProject(projectId) {
  const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = process.env;
  const projectPath = `emulator/v1/projects/${projectId}`;
  const urls = [
    `http://${FIRESTORE_EMULATOR_HOST}/${projectPath}/databases/(default)/documents`,
    `http://${FIREBASE_AUTH_EMULATOR_HOST}/${projectPath}/accounts`,
  ];
  for (const url of urls) {
    const headers = { authorization: 'Bearer owner' };
    const { ok, status } = await fetch(url, { method: 'DELETE', headers });
    if (!ok) throw new Error(`DELETE ${url} failed with status ${status}`);
  }
}
