import { runRecheck } from '../alerts/recheck.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async (services) => {
  const { carrierCount, alertCount, sentPushCount, failedPushCount } = await runRecheck(services);
  console.log(
    `Carriers re-checked: ${carrierCount}. Alerts created: ${alertCount}. ` +
      `Pushes sent: ${sentPushCount}, failed: ${failedPushCount}.`,
  );
});
