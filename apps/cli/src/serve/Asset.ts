import type { Request, Response } from 'express';
import { hash } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

/** On the dataset, quality 11 saves only 7% more and takes over twenty times as long. */
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 6 } };

const ENCODERS = {
  br: (content: Buffer) => promisify(zlib.brotliCompress)(content, BROTLI),
  gzip: (content: Buffer) => promisify(zlib.gzip)(content),
};
type Encoding = keyof typeof ENCODERS;

/** A file in memory that is compressed at most once for each encoding. */
export class Asset {
  private readonly encoded: Partial<Record<Encoding, Promise<Buffer>>> = {};
  private readonly etag: string;

  constructor(
    private readonly name: string,
    private readonly content: Buffer,
    private readonly cacheControl: string,
  ) {
    this.etag = `W/"${hash('sha256', content, 'base64url')}"`;
  }

  async send(request: Request, response: Response): Promise<void> {
    const extension = path.extname(this.name);
    response.type(extension).vary('Accept-Encoding');
    response.set({ 'Cache-Control': this.cacheControl, ETag: this.etag });

    const offered = extension === '.png' ? [] : (['br', 'gzip'] as const);
    const encoding = offered.find((name) => request.acceptsEncodings(name));
    if (!encoding) return void response.send(this.content);

    this.encoded[encoding] ??= ENCODERS[encoding](this.content);
    response.set('Content-Encoding', encoding).send(await this.encoded[encoding]);
  }
}
