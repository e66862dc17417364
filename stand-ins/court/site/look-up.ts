export interface Answer {
  message?: string;
  Data?: { AlienName: string };
  Schedule?: { AdjDate: string | null; AdjTime: string | null };
}

/** Set by the control routes, and served as a script of its own. */
declare const pageSettings: { pageDelayMs: number | null; pageRequests: 'fetch' | 'xhr' };

export const startingDelay = () => pageSettings.pageDelayMs;

/** Under the name `acis`, the page finds its API and its check on other hosts, as the real one does. */
export const siblingOrigin = (name: string) => location.origin.replace('//acis.', `//${name}.`);

const REQUESTS = {
  fetch: async (url: string, token: string) => (await fetch(url, { headers: { 'Captcha-Token': token } })).text(),
  xhr: (url: string, token: string) =>
    new Promise<string>((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('GET', url);
      request.setRequestHeader('Captcha-Token', token);
      request.onload = () => resolve(request.responseText);
      request.onerror = reject;
      request.send();
    }),
};

export function lookUp(query: Record<string, string>, token: string): Promise<Answer | null> {
  const url = `${siblingOrigin('eoir-ws')}/api/Case/GetCaseInfo?${new URLSearchParams(query)}`;
  return REQUESTS[pageSettings.pageRequests](url, token)
    .then((text) => JSON.parse(text) as Answer | null)
    .catch(() => null);
}

/** The real site can leave a case in its storage, which the app must clear. */
export function leaveTraces(answer: Answer): void {
  localStorage.setItem('case', JSON.stringify(answer));
  const opening = indexedDB.open('cases');
  opening.onupgradeneeded = () => opening.result.createObjectStore('cases').put(answer, 'last');
  opening.onsuccess = () => opening.result.close();
}
