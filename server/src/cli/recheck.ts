import { runRecheck } from '../alerts/recheck.ts';
import { warnIfApiKeyIsUnset } from '../companies/companiesHouseClient.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async (services) => {
  warnIfApiKeyIsUnset(services);
  const { carrierCount, alertCount, sentPushCount, failedPushCount } = await runRecheck(services);
  console.log(
    `Carriers re-checked: ${carrierCount}. Alerts created: ${alertCount}. ` +
      `Pushes sent: ${sentPushCount}, failed: ${failedPushCount}.`,
  );
});
