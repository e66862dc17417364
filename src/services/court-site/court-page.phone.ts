import { CloseAction, InAppBrowser } from '@capgo/capacitor-inappbrowser';
import type { VisitCourtPage } from '@/interfaces/court-page';
import { COURT_REPLY_SECTIONS } from '@/interfaces/court-reply';
import { courtApiUrl, courtSiteUrl } from '@/services/platform/addresses';
import { reportFault } from '@/services/platform/faults';
import { assistOnCourtPage, fillCourtForm, tapCourtReplies, type PageMessage } from './court-page-scripts';
import { readCourtAnswer } from '@/services/court-answer/read-court-answer';

const FIELDS_IN_USE = Object.fromEntries(
  Object.entries(COURT_REPLY_SECTIONS).map(([section, fields]) => [section, Object.keys(fields)]),
);

const MOST_LOADING_MS = 60_000;
/** iOS also reports an error when one load gives way to another, so that one gets a moment to arrive. */
const AFTER_LOAD_ERROR_MS = 5000;

/** Source text that calls a function in the page, but only in the top frame of the court's own origin. */
function onCourtPage<Settings>(script: (settings: Settings) => void, settings: Settings): string {
  const origin = JSON.stringify(new URL(courtSiteUrl).origin);
  return `if (window === top && location.origin === ${origin}) (${script.toString()})(${JSON.stringify(settings)});`;
}

async function clearAndClose(): Promise<void> {
  // The plugin clears only views that are still open.
  await Promise.allSettled([InAppBrowser.clearAllBrowsingData(), InAppBrowser.clearCookies({ url: courtSiteUrl })]);
  // iOS cannot show the next case's page while this one is still sliding away.
  await InAppBrowser.close({ isAnimated: false });
}

export const visitCourtPage: VisitCourtPage | null = async (visit) => {
  const { aNumber, nationalityOption, words } = visit;
  // Any frame can post a message. Only the court's page is told this, so only its messages carry it.
  const pass = crypto.randomUUID();
  const code =
    onCourtPage(assistOnCourtPage, { aNumber, pass, words, fields: FIELDS_IN_USE }) +
    onCourtPage(fillCourtForm, { aNumber, nationalityOption });
  // The page can be gone by the time that this runs; the next load brings another try.
  const assist = () => void InAppBrowser.executeScript({ code }).catch(() => undefined);

  let onClosed = () => {};
  const closed = new Promise<void>((resolve) => (onClosed = resolve));
  let closing: Promise<void> | undefined;
  const finish = () => (closing ??= clearAndClose().catch(reportFault).finally(onClosed));
  let reading = Promise.resolve();

  async function receive(message: Partial<PageMessage>): Promise<void> {
    if (message.kind === 'goOn') await finish();
    if (message.kind === 'reply' && (await visit.onAnswer(readCourtAnswer(message.body))) === 'close') await finish();
  }

  // The page is shown only once it has loaded. Until then the person cannot close it, and iOS never gives up.
  let hasLoaded = false;
  let giveUpAfter: (milliseconds: number) => void = () => {};
  const neverLoaded = new Promise<never>((_, reject) => {
    giveUpAfter = (milliseconds) =>
      setTimeout(() => hasLoaded || reject(new Error('The court’s page did not load.')), milliseconds);
  });

  const listeners = await Promise.all([
    InAppBrowser.addListener('browserPageLoaded', () => {
      hasLoaded = true;
      // Android reports its own error page as loaded too.
      if (!closing) assist();
    }),
    InAppBrowser.addListener('pageLoadError', () => giveUpAfter(AFTER_LOAD_ERROR_MS)),
    InAppBrowser.addListener('hideEvent', () => void finish()),
    InAppBrowser.addListener('closeEvent', onClosed),
    InAppBrowser.addListener('messageFromWebview', ({ detail }) => {
      if (detail?.pass === pass) reading = reading.then(() => receive(detail)).catch(reportFault);
    }),
  ]);
  try {
    giveUpAfter(MOST_LOADING_MS);
    const opened = InAppBrowser.openWebView({
      url: `${courtSiteUrl}/${visit.language}/`,
      title: visit.title,
      showReloadButton: true,
      enableZoom: true,
      persistWebViewData: false,
      // Hidden first, so that its data can be cleared before it closes.
      closeAction: CloseAction.HIDE,
      // Android's back button would close it uncleared.
      disableGoBackOnNativeApplication: true,
      isPresentAfterPageLoad: true,
      // This one runs in every frame and is logged on iOS, so it holds nothing about the person.
      preShowScript: onCourtPage(tapCourtReplies, { apiOrigin: new URL(courtApiUrl).origin }),
      preShowScriptInjectionTime: 'documentStart',
    });
    await Promise.race([opened.then(() => closed), neverLoaded]);
    await reading;
    await closing;
  } catch (error) {
    // Android would go on to show its own error page, with nobody listening.
    await finish();
    throw error;
  } finally {
    await Promise.all(listeners.map((listener) => listener.remove()));
  }
};
