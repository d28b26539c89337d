// Expo replaces each `process.env.EXPO_PUBLIC_*` expression with its value when it bundles.
export const GOOGLE_CLIENT_IDS = {
  android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
};

export function requireHttpsApiUrl(apiUrl) {
  if (!apiUrl?.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, got ${apiUrl}`);
  }
  return apiUrl.replace(/\/$/, "");
}
