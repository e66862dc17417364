// Ionic elements that the frame uses and the first hearing can do without. The browser brings each to life where it
// stands once this has loaded. Importing them from @ionic/vue would put them in the start-up script.
import { defineCustomElement as defineBackButton } from '@ionic/core/components/ion-back-button.js';
import { defineCustomElement as defineInfiniteScroll } from '@ionic/core/components/ion-infinite-scroll.js';
import { defineCustomElement as defineRefresherContent } from '@ionic/core/components/ion-refresher-content.js';
import { defineCustomElement as defineRefresher } from '@ionic/core/components/ion-refresher.js';
import { defineCustomElement as defineSpinner } from '@ionic/core/components/ion-spinner.js';

defineBackButton();
defineInfiniteScroll();
defineRefresher();
defineRefresherContent();
defineSpinner();
