import { createPinia, setActivePinia } from 'pinia';
import { catchStrayFaults } from '@/services/platform/faults';
import { prepareFirstScreen } from '@/services/startup/first-screen';

const pinia = setActivePinia(createPinia());
catchStrayFaults();
// The phone opens the database while the screens' code, which is the larger part, is still being compiled.
const prepared = prepareFirstScreen();
void import('./show-app').then(({ showApp }) => showApp(pinia, prepared));
