export const WORDS = {
  en: {
    title: 'Stand-in for the court’s case information',
    disclaimer: 'This page is an imitation, with invented people. It is not the government’s.',
    accept: 'I Accept',
    aNumber: 'A-Number',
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
    aNumber: 'Número A',
    nationality: 'Nacionalidad',
    submit: 'Enviar',
    incomplete: 'Escriba los nueve dígitos.',
    unavailable: 'El servicio no está disponible.',
    name: 'Nombre:',
    hearing: 'Próxima audiencia:',
    noHearing: 'No hay audiencias futuras para este caso.',
  },
};

export type Language = keyof typeof WORDS;
