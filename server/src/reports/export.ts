import type { Readable } from 'node:stream';
import { MessageChannel } from 'node:worker_threads';
import type { Period } from '@tallyshift/core';
import { WriteStream } from 'fs-capacitor';
import type { MemberCall } from '../accounts/company-work';
import type { Selection } from '../database/selection';

/**
 * Starts a workbook, and resolves once nothing can refuse it any more. Its bytes pass through a
 * temporary file, so a slow reader holds neither memory nor a connection.
 */
export const startExport = (
  { fileThread, databaseUrl, caller, now }: MemberCall,
  selection: Selection & Period,
) =>
  new Promise<Readable>((resolve, reject) => {
    const { port1: written, port2: port } = new MessageChannel();
    const file = new WriteStream().on('error', reject);
    const download = file.createReadStream().on('error', reject);
    // The file is deleted when the download closes.
    file.release();
    download.once('close', () => written.close());
    written.on('message', (bytes: Uint8Array | null) => (bytes ? file.write(bytes) : file.end()));
    written.once('message', () => resolve(download));
    fileThread
      .run('writeExport', { databaseUrl, viewer: caller, selection, now, port }, [port])
      .catch((error: Error) => download.destroy(error));
  });
