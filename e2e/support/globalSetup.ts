import type { TestProject } from 'vitest/node';
import { startEnvironment } from './environment.ts';
import type { Environment } from './environment.ts';

declare module 'vitest' {
  interface ProvidedContext {
    environment: Environment;
  }
}

export default async function setUpEnvironment(project: TestProject): Promise<() => Promise<void>> {
  const { environment, stop } = await startEnvironment();
  project.provide('environment', environment);
  return stop;
}
