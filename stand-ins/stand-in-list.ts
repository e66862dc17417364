import { courtStandIn } from './court/court';
import { dataGovStandIn } from './eoir/data-gov';
import { mailStandIn } from './mail';
import { revenueCatStandIn } from './revenuecat/revenuecat';
import type { StandInSetup } from './stand-in';

/** In the order of the control page. */
export const STAND_INS: StandInSetup[] = [mailStandIn, courtStandIn, dataGovStandIn, revenueCatStandIn];
