import { loadEnvironmentFile, parseConfig } from '../config.ts';
import { createServices } from '../services.ts';
import type { Services } from '../services.ts';
import { reportFailure } from './reportFailure.ts';

/**
 * Runs `command` with the production services and closes the pool afterwards.
 * An error, including invalid configuration, is printed without a stack and sets exit code 1.
 */
export async function runCommand(command: (services: Services) => Promise<void>): Promise<void> {
  try {
    loadEnvironmentFile();
    const services = createServices(parseConfig(process.env));
    try {
      await command(services);
    } finally {
      await services.pool.end();
    }
  } catch (error) {
    reportFailure(error);
  }
}
