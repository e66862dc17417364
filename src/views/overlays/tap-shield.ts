/** A clear cover over the whole app, which takes every tap for as long as it is up. */
export function createTapShield() {
  const element = Object.assign(document.createElement('div'), { className: 'tap-shield' });
  return {
    element,
    raise: () => document.querySelector('ion-app')?.append(element),
    remove: () => element.remove(),
  };
}
