import { PassThrough, Readable } from 'node:stream';
import { ZipFile } from 'yazl';

interface TextFile {
  path: string;
  text: string | Iterable<string> | AsyncIterable<string>;
}

/** Reads the files in turn, at the pace of its own reader. It fails if one does, and stops them if closed. */
export function zipOf(files: TextFile[]): Readable {
  const zip = new ZipFile();
  const bytes = zip.outputStream.pipe(new PassThrough());
  const contents = files.map(({ path, text }) => {
    const content = Readable.from(text, { objectMode: false });
    zip.addReadStream(content, path, { compressionLevel: 3 });
    return content.on('error', (error) => bytes.destroy(error));
  });
  zip.end();
  return bytes.once('close', () => contents.forEach((content) => content.destroy()));
}
