// These functions are sent to the court's page as source text, so each uses only its argument and the page's globals.
// They read the page's own reply and fill two fields. They send no request, and never touch the check or Submit.

export interface PageMessage {
  pass: string;
  kind: 'reply' | 'goOn';
  body?: unknown;
}

interface CourtWindow extends Window {
  mobileApp: { postMessage(message: { detail: PageMessage }): void };
  onCourtReply?: (askedNumber: string | null, body: unknown) => void;
  isFillingCourtForm?: boolean;
}

/** Runs before the page's own code, and passes on a copy of each reply to the page's case request. */
export function tapCourtReplies({ apiOrigin }: { apiOrigin: string }): void {
  const page = window as unknown as CourtWindow;
  const pageFetch = window.fetch.bind(window);
  window.fetch = async (input, init) => {
    const response = await pageFetch(input, init);
    const url = new URL(input instanceof Request ? input.url : input, location.href);
    if (url.origin === apiOrigin && url.pathname.toLowerCase() === '/api/case/getcaseinfo') {
      void response
        .clone()
        .json()
        .catch(() => null)
        .then((body: unknown) => page.onCourtReply?.(url.searchParams.get('alienNumber'), body));
    }
    return response;
  };
}

interface Assistance {
  aNumber: string;
  pass: string;
  fields: Record<string, string[]>;
  words: { answered: string; otherNumber: string; goOn: string };
}

/** Hands the app each reply that is for the expected number. The plugin logs it, so it holds no name or number. */
export function assistOnCourtPage({ aNumber, pass, fields, words }: Assistance): void {
  const page = window as unknown as CourtWindow;
  const post = (kind: PageMessage['kind'], body?: unknown) =>
    page.mobileApp.postMessage({ detail: { pass, kind, body } });
  const isExpected = (number: unknown) => Number(number) === Number(aNumber);

  const say = (text: string, offersToGoOn: boolean) => {
    document.getElementById('case-tracker-note')?.remove();
    const note = Object.assign(document.createElement('div'), {
      id: 'case-tracker-note',
      role: 'status',
      textContent: text,
    });
    note.style.cssText =
      'position:sticky;top:0;z-index:9999;padding:12px 16px;background:#ebe3f7;color:#221a2e;font:16px/1.4 sans-serif';
    if (offersToGoOn) {
      const button = Object.assign(document.createElement('button'), {
        textContent: words.goOn,
        onclick: () => post('goOn'),
      });
      button.style.cssText =
        'display:block;width:100%;min-height:48px;margin-top:8px;border:0;border-radius:14px;background:#563490;color:#fff;font:bold 16px sans-serif';
      note.append(button);
    }
    // Above the page's content, not over it.
    document.body.prepend(note);
  };

  page.onCourtReply = (askedNumber, body) => {
    const reply = (body ?? {}) as Record<string, Record<string, unknown> | null | undefined>;
    const isRecord = Boolean(reply.Data);
    if (
      !isExpected(askedNumber) ||
      (isRecord && reply.Data?.ValidAlienNumber !== false && !isExpected(reply.AlienNumber))
    ) {
      say(words.otherNumber, false);
      return;
    }
    const message: unknown = reply.message;
    const inUse: Record<string, unknown> = {
      message: typeof message === 'string' ? message.replace(/\d/g, '') : undefined,
    };
    for (const [section, names] of Object.entries(fields)) {
      const values = reply[section];
      if (values) inUse[section] = Object.fromEntries(names.map((name) => [name, values[name]]));
    }
    post('reply', inUse);
    if (isRecord) say(words.answered, true);
  };
}

/** Fills the number and the nationality once each, as soon as the page has drawn their controls. */
export function fillCourtForm({ aNumber, nationalityOption }: { aNumber: string; nationalityOption: string }): void {
  const page = window as unknown as CourtWindow;
  if (page.isFillingCourtForm) return;
  page.isFillingCourtForm = true;

  // React ignores a value that is set on the element itself.
  const type = (input: HTMLInputElement, value: string) => {
    Reflect.set(HTMLInputElement.prototype, 'value', value, input);
    input.dispatchEvent(new Event('input', { bubbles: true }));
  };
  // The page's controls take the focus as they fill, which would raise the keyboard.
  const dropFocus = () => {
    if (document.activeElement instanceof HTMLInputElement) document.activeElement.blur();
  };

  const fillNumber = () => {
    const boxes = [...document.querySelectorAll<HTMLInputElement>('.react-code-input input')];
    if (boxes.length !== aNumber.length) return false;
    boxes.forEach((box, index) => type(box, aNumber.charAt(index)));
    return true;
  };

  let triesLeft = 10;
  const fillNationality = () => {
    const input = document.querySelector<HTMLInputElement>('input[id^="react-select"][id$="-input"]');
    if (!input) return false;
    const options = [...document.querySelectorAll<HTMLElement>('[id^="react-select"][id*="-option-"]')];
    const option = options.find(({ textContent }) => textContent.trim() === nationalityOption);
    const givesUp = --triesLeft === 0;
    if (option) option.click();
    else type(input, givesUp ? '' : nationalityOption);
    return Boolean(option) || givesUp;
  };

  const steps = [fillNumber, fillNationality];
  const timer = setInterval(() => {
    if (!steps[0]?.()) return;
    steps.shift();
    dropFocus();
    if (steps.length === 0) clearInterval(timer);
  }, 100);
}
