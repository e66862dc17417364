// The messaging plugin's web version imports these from the 170 MB `firebase` package. A phone never runs that version.
function unavailable(): never {
  throw new Error('Push needs a phone.');
}

export { unavailable as deleteToken, unavailable as getMessaging, unavailable as getToken, unavailable as onMessage };
export const isSupported = () => Promise.resolve(false);
