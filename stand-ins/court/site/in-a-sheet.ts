// A browser lets no page run a script in another site's frame. Inside the demo's sheet, this does for the app what a
// phone's in-app browser does: it runs the app's scripts, passes their messages back, and clears up.

const demoOrigin = `${location.protocol}//${location.hostname}:${Number(location.port) - 1}`;

if (window !== parent) {
  Object.assign(window, { mobileApp: { postMessage: (message: unknown) => parent.postMessage(message, demoOrigin) } });
  addEventListener('message', ({ source, origin, data }: MessageEvent<{ code: string }>) => {
    if (source !== parent || origin !== demoOrigin) return;
    document.head.append(Object.assign(document.createElement('script'), { textContent: data.code }));
  });
  addEventListener('pagehide', () => {
    localStorage.clear();
    indexedDB.deleteDatabase('cases');
  });
}

export {};
