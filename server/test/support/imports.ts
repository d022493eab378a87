import type { ImportRow } from '../../src/imports/schemas.ts';
import { createDeviceTestServer, INSTALL_ID } from './devices.ts';

/** A test server with a Pro install, whose data lasts for the whole test file. */
export async function createImportTestServer() {
  const server = await createDeviceTestServer({ keepsData: true });
  await server.putDevice({}).expect(200);

  const postList = (content: string | Buffer, installId = INSTALL_ID) =>
    server.api
      .post('/imports')
      .set('X-Install-Id', installId)
      .type('application/octet-stream')
      .send(Buffer.from(content));
  const importList = async (content: string | Buffer): Promise<ImportRow[]> =>
    (await postList(content).expect(200)).body.rows;

  return { ...server, postList, importList };
}
