import type { BillingControls } from './billing.fake';
import type { SharedFile } from './browser/documents';
import type { PushControls } from './push.fake';

/** Available as the global `kerbcheckDev`, for the console and for end-to-end tests. */
export interface DevControls {
  billing: BillingControls;
  push: PushControls;
  /** Every file shared in the browser, oldest first. */
  sharedFiles: SharedFile[];
  /** Runs the 12-hour task now. Resolves to whether it succeeded. */
  runBackgroundTask: () => Promise<boolean>;
}

declare global {
  var kerbcheckDev: DevControls;
}
