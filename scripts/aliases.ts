import { fileURLToPath } from 'node:url';

const folder = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

/** How the app's imports resolve. `./adapter` finds `adapter.phone.ts` or `adapter.demo.ts`, by the build. */
export function appResolution(build: 'phone' | 'demo') {
  return {
    alias: {
      '@': folder('src'),
      '@data': folder('data'),
      '@icons': folder('node_modules/ionicons/dist/svg'),
      'firebase/messaging': folder('scripts/firebase-messaging-stub.ts'),
    },
    extensions: [`.${build}.ts`, '.ts', '.mjs', '.js', '.json'],
  };
}
