import axios from 'axios';
import type { Transport } from './transport';

export const httpTransport =
  (baseURL: string): Transport =>
  async ({ method, path, query, body, token, file, signal, onProgress }) => {
    // Of a view, axios sends the whole buffer. A copy's buffer holds these bytes and no others.
    const upload = body instanceof Uint8Array ? new Uint8Array(body).buffer : undefined;
    const { status, data, headers } = await axios.request({
      baseURL,
      method,
      url: path,
      params: query,
      data: upload ?? body,
      headers: {
        Authorization: token && `Bearer ${token}`,
        // On a phone, axios would otherwise call an empty POST a form.
        'Content-Type': upload
          ? 'application/octet-stream'
          : body !== undefined && 'application/json',
      },
      responseType: file ? 'arraybuffer' : 'json',
      validateStatus: null,
      signal,
      onUploadProgress: upload && onProgress,
      onDownloadProgress: onProgress,
    });
    if (!file) return { status, headers, body: data };
    const bytes = new Uint8Array(data);
    // A refusal is JSON, whatever was asked for.
    const refused = String(headers['content-type']).startsWith('application/json');
    return { status, headers, body: refused ? JSON.parse(new TextDecoder().decode(bytes)) : bytes };
  };
