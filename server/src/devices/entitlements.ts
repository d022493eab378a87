import type { Services } from '../services.ts';

export function checkIsPro(_services: Services, _installId: string): Promise<boolean> {
  throw new Error('checkIsPro is not written yet');
}
