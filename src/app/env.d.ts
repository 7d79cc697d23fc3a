/** Values from .env, which react-native-dotenv inlines at build time. */
declare module '@env' {
  export const FIREBASE_API_KEY: string | undefined;
  export const FIREBASE_APP_ID: string | undefined;
  export const FIREBASE_PROJECT_ID: string | undefined;
  export const FIREBASE_REGION: string | undefined;
  export const FIREBASE_LINK_DOMAIN: string | undefined;
}
