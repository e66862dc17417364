import { iosTransitionAnimation, mdTransitionAnimation, type AnimationBuilder } from '@ionic/core/components';

/** Ionic's own. Left to itself it imports one at each navigation, which starts the new screen a frame later. */
export const pageMotion: AnimationBuilder = (
  outlet: HTMLElement,
  options: Parameters<typeof mdTransitionAnimation>[1],
) => (options.mode === 'ios' ? iosTransitionAnimation : mdTransitionAnimation)(outlet, options);
