import { useEffect, useState } from 'react';
import { CaseForm } from './CaseForm';
import { leaveTraces, type Answer } from './look-up';
import { WORDS, type Language } from './words';

function Disclaimer({ language }: { language: Language }) {
  const [isOpen, setOpen] = useState<boolean>();
  useEffect(() => setOpen(!document.cookie.includes('disclaimer=true')), []);
  // The real site's sign that React has taken over.
  useEffect(() => {
    if (isOpen !== undefined) document.documentElement.dataset.reactHelmet = 'lang';
  }, [isOpen]);

  function accept() {
    document.cookie = 'disclaimer=true; max-age=86400; path=/';
    setOpen(false);
  }

  return (
    isOpen && (
      <div className="ReactModal__Overlay">
        <div className="ReactModal__Content" role="dialog" aria-label={WORDS[language].title}>
          <p>{WORDS[language].disclaimer}</p>
          <button onClick={accept}>{WORDS[language].accept}</button>
        </div>
      </div>
    )
  );
}

function CaseInformation({ language, answer }: { language: Language; answer: Answer }) {
  const words = WORDS[language];
  const { AdjDate, AdjTime } = answer.Schedule ?? {};
  return (
    <>
      <p>{`${words.name} ${answer.Data?.AlienName ?? ''}`}</p>
      <p>{AdjDate ? `${words.hearing} ${AdjDate.slice(0, 10)} ${AdjTime ?? ''}` : words.noHearing}</p>
    </>
  );
}

export function CourtSite({ language }: { language: Language }) {
  const [answer, setAnswer] = useState<Answer>();

  function show(found: Answer) {
    leaveTraces(found);
    history.pushState(null, '', `/${language}/caseInformation`);
    setAnswer(found);
  }

  return (
    <main>
      <h1>{WORDS[language].title}</h1>
      {answer ? (
        <CaseInformation language={language} answer={answer} />
      ) : (
        <CaseForm language={language} onFound={show} />
      )}
      <Disclaimer language={language} />
    </main>
  );
}
