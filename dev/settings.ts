export const PROJECT_ID = 'demo-laylak';
export const REGION = 'us-central1';
export const API_KEY = 'demo-api-key';
export const LINK_DOMAIN = `${PROJECT_ID}.firebaseapp.com`;
export const LOOPBACK_HOST = '127.0.0.1';

const BASE_PORTS = {
  app: 5173,
  devServer: 5180,
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  inspector: 9229,
  eventarc: 9299,
  tasks: 9499,
  hub: 4400,
  logging: 4500,
};

export type Ports = typeof BASE_PORTS;

/** `portOffset` lets several checkouts run side by side. */
export const getPorts = (portOffset: string | undefined): Ports => {
  const entries = Object.entries(BASE_PORTS).map(([name, port]) => [
    name,
    port + Number(portOffset ?? 0),
  ]);
  return Object.fromEntries(entries) as Ports;
};
