import { digitBoxes, element, searchableSelect } from './controls.js';

const WORDS = {
  en: {
    title: 'Stand-in for the court’s case information',
    disclaimer: 'This page is an imitation, with invented people. It is not the government’s.',
    accept: 'I Accept',
    digit: 'A-Number, digit',
    nationality: 'Nationality',
    submit: 'Submit',
    incomplete: 'Enter all nine digits.',
    unavailable: 'The service is unavailable.',
    name: 'Name:',
    hearing: 'Next hearing:',
    noHearing: 'There are no future hearings for this case.',
  },
  es: {
    title: 'Imitación de la información de casos de la corte',
    disclaimer: 'Esta página es una imitación, con personas inventadas. No es del gobierno.',
    accept: 'Acepto',
    digit: 'Número A, dígito',
    nationality: 'Nacionalidad',
    submit: 'Enviar',
    incomplete: 'Escriba los nueve dígitos.',
    unavailable: 'El servicio no está disponible.',
    name: 'Nombre:',
    hearing: 'Próxima audiencia:',
    noHearing: 'No hay audiencias futuras para este caso.',
  },
};
const DRAWING_DELAY = 300;

const language = location.pathname.split('/')[1];
const words = WORDS[language];
const main = document.querySelector('main');

/** Under the name `acis`, the page finds its API and its check on other hosts, as the real one does. */
const siblingOrigin = (name) => location.origin.replace('//acis.', `//${name}.`);

function showDisclaimer() {
  const accept = element('button', { onclick: dismiss }, words.accept);
  const content = element('div', { className: 'ReactModal__Content', role: 'dialog' });
  content.append(element('p', {}, words.disclaimer), accept);
  const overlay = element('div', { className: 'ReactModal__Overlay' }, content);
  document.body.append(overlay);

  function dismiss() {
    document.cookie = 'disclaimer=true; max-age=86400; path=/';
    overlay.remove();
  }
}

function passCheck() {
  main.querySelector('iframe')?.remove();
  const frame = element('iframe', { title: 'CAPTCHA', src: `${siblingOrigin('captcha')}/court-site/check.html` });
  main.append(frame);
  return new Promise((resolve) => {
    addEventListener('message', ({ source, data }) => {
      if (source !== frame.contentWindow) return;
      frame.remove();
      resolve(data.token);
    });
  });
}

async function lookUp(alienNumber, natCode) {
  const headers = { 'Captcha-Token': await passCheck() };
  const query = new URLSearchParams({ alienNumber, languageCode: language.toUpperCase(), natCode });
  return fetch(`${siblingOrigin('eoir-ws')}/api/Case/GetCaseInfo?${query}`, { headers })
    .then((response) => response.json())
    .catch(() => ({}));
}

function showResult(answer) {
  // The real site can leave a case in its storage, which the app must clear.
  localStorage.setItem('case', JSON.stringify(answer));
  history.pushState(null, '', `/${language}/caseInformation`);
  const { AdjDate, AdjTime } = answer.Schedule ?? {};
  main.replaceChildren(
    element('h1', {}, words.title),
    element('p', {}, `${words.name} ${answer.Data.AlienName}`),
    element('p', {}, AdjDate ? `${words.hearing} ${AdjDate.slice(0, 10)} ${AdjTime ?? ''}` : words.noHearing),
  );
}

function showForm(nationalities) {
  const number = digitBoxes(words.digit);
  const nationality = searchableSelect(words.nationality, nationalities);
  const problem = element('p', { role: 'alert' });
  const submit = element('button', { id: 'btn_submit' }, words.submit);
  submit.addEventListener('click', async () => {
    const isComplete = number.read().length === 9;
    const answer = isComplete ? await lookUp(number.read(), nationality.read()) : { message: words.incomplete };
    if (answer?.Data) showResult(answer);
    else problem.textContent = answer?.message ?? words.unavailable;
  });
  main.replaceChildren(element('h1', {}, words.title), number.element, nationality.element, submit, problem);
}

// As on the real site, nothing can be filled in yet when the load event fires.
addEventListener('load', async () => {
  document.documentElement.lang = language;
  const nationalities = await (await fetch('/court-site/nationalities')).json();
  await new Promise((resolve) => setTimeout(resolve, DRAWING_DELAY));
  showForm(nationalities);
  if (!document.cookie.includes('disclaimer=true')) showDisclaimer();
});
