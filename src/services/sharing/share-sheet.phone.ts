import { Capacitor } from '@capacitor/core';
import { Directory, Filesystem } from '@capacitor/filesystem';
import { Share, type ShareOptions } from '@capacitor/share';
import { base64 } from '@scure/base';
import type { ShareResult, ShareSheet } from '@/interfaces/sharing';
import { defineAdapter } from '@/services/platform/adapter';
import { useErrand } from '@/services/platform/errand';

const FOLDER = { path: 'shared', directory: Directory.Cache };

function present(options: ShareOptions) {
  useErrand().begin();
  return Share.share(options).then(
    (): ShareResult => 'handedOver',
    (error: unknown): ShareResult => {
      if ((error as Error).message === 'Share canceled') return 'cancelled';
      throw error;
    },
  );
}

// This rejects when there is no folder.
const removeTemporaryFiles = () => Filesystem.rmdir({ ...FOLDER, recursive: true }).catch(() => undefined);

export const useShareSheet = defineAdapter<ShareSheet>('shareSheet', {
  shareText: (text) => present({ text }),

  async shareFile({ name, bytes }) {
    const file = { ...FOLDER, path: `${FOLDER.path}/${name}` };
    const { uri } = await Filesystem.writeFile({ ...file, data: base64.encode(bytes), recursive: true });
    const result = await present({ files: [uri] });
    // On Android the other app may still be reading it, so there it goes at the next launch.
    if (result === 'cancelled' || Capacitor.getPlatform() === 'ios') await Filesystem.deleteFile(file);
    return result;
  },

  removeTemporaryFiles,
});
