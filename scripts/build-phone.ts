import { execFileSync } from 'node:child_process';
import { buildPhoneBundle, PhoneBuildRefusal } from './phone-bundle';

try {
  buildPhoneBundle(process.argv[2] ?? process.env.VITE_API_URL);
  if (parseInt(process.versions.node) < 22) {
    throw new PhoneBuildRefusal("dist/phone is built but not synced: Capacitor's tools need Node 22 or later.");
  }
  execFileSync(process.execPath, ['node_modules/@capacitor/cli/bin/capacitor', 'sync'], { stdio: 'inherit' });
} catch (error) {
  if (!(error instanceof PhoneBuildRefusal)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
