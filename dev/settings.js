export const PROJECT_ID = 'demo-fondly';

export const BASE_PORTS = {
  preview: 8081,
  firestore: 9400,
  firestoreWebsocket: 9401,
  auth: 9402,
  functions: 9403,
  tasks: 9404,
  eventarc: 9405,
  hub: 9406,
  logging: 9407,
  devApi: 9410,
  mediaStore: 9411,
  smtp: 9412,
};

export function getPorts(portOffset) {
  return Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]),
  );
}
