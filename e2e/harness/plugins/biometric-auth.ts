import { NativeError, type Device, type Options } from '../plugin';
import type { Lifecycle } from './app';

const FACE_ID = 2;
const FINGERPRINT = 3;

type Refusal = 'userCancel' | 'systemCancel' | 'authenticationFailed' | 'biometryLockout' | 'invalidContext';

export function biometricAuth({ platform }: Device, { coverWith }: Lifecycle) {
  const isAndroid = platform === 'android';
  const biometryType = isAndroid ? FINGERPRINT : FACE_ID;

  function checkBiometry() {
    const isAvailable = plugin.screenLock === 'biometry';
    const missing = plugin.screenLock === 'none' && !isAndroid ? 'passcodeNotSet' : 'biometryNotEnrolled';
    const [code, reason] = isAvailable ? ['', ''] : [missing, 'The user does not have any biometrics enrolled.'];
    return {
      isAvailable,
      strongBiometryIsAvailable: isAvailable,
      biometryType,
      biometryTypes: [biometryType],
      deviceIsSecure: plugin.screenLock !== 'none',
      reason,
      code,
      strongReason: reason,
      strongCode: code,
    };
  }

  function internalAuthenticate({ allowDeviceCredential }: Options) {
    const { isAvailable, deviceIsSecure, code, reason } = checkBiometry();
    const canAsk = isAvailable || (deviceIsSecure && allowDeviceCredential);
    // Android starts its activity even then.
    if (!canAsk && !isAndroid) throw new NativeError(reason, code);
    if (canAsk) plugin.timesAsked += 1;
    return coverWith('prompt', () => {
      if (!canAsk) throw new NativeError(reason, allowDeviceCredential ? 'noDeviceCredential' : code);
      if (plugin.answer !== 'accepted') throw new NativeError('Authentication did not succeed.', plugin.answer);
    });
  }

  const plugin = {
    name: 'BiometricAuthNative',
    methods: { checkBiometry, internalAuthenticate },

    /** The phone's own lock. */
    screenLock: 'biometry' as 'biometry' | 'code' | 'none',
    /** How the prompt ends. */
    answer: 'accepted' as 'accepted' | Refusal,
    timesAsked: 0,
  };
  return plugin;
}
