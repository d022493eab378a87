import { deviceServices } from '../../src/services/deviceServices';
import type { DeviceServices } from '../../src/services/types';
import { DocumentPreview } from './DocumentPreview';
import { createBrowserDocuments, type SharedFile } from './documents';

/** The device services, with stand-ins for those that a browser lacks. */
export function createBrowserServices(sharedFiles: SharedFile[]): DeviceServices {
  return {
    ...deviceServices,
    backgroundTask: { define: () => undefined, setEnabled: () => Promise.resolve() },
    haptics: { playSuccess: () => undefined, playImpact: () => undefined },
    links: {
      ...deviceServices.links,
      openSystemSettings: () => Promise.reject(new Error('A browser has no system settings page')),
    },
    documents: createBrowserDocuments(sharedFiles),
    DocumentPreview,
  };
}
