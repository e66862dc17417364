import { courtStandIn } from './court/court';
import { dataGovStandIn } from './eoir/data-gov';
import { fcmStandIn } from './fcm';
import { editorsStandIn } from './editors';
import { mailStandIn } from './mail';
import { revenueCatStandIn } from './revenuecat/revenuecat';
import type { StandInSetup } from './stand-in';
import { uscisStandIn } from './uscis/uscis';

/** In the order of the control page. */
export const STAND_INS: StandInSetup[] = [
  mailStandIn,
  courtStandIn,
  uscisStandIn,
  fcmStandIn,
  revenueCatStandIn,
  dataGovStandIn,
  editorsStandIn,
];
