import axios from 'axios';
import type { Transport } from './transport';

export const httpTransport =
  (baseURL: string): Transport =>
  async ({ method, path, query, body, token, file, signal, onProgress }) => {
    const { status, data, headers } = await axios.request({
      baseURL,
      method,
      url: path,
      params: query,
      data: body,
      headers: {
        Authorization: token && `Bearer ${token}`,
        // On a phone, axios would otherwise call an empty POST a form.
        'Content-Type': body !== undefined && 'application/json',
      },
      responseType: file ? 'arraybuffer' : 'json',
      validateStatus: null,
      signal,
      onDownloadProgress: onProgress,
    });
    if (!file) return { status, headers, body: data };
    const bytes = new Uint8Array(data);
    // A refusal is JSON, whatever was asked for.
    const refused = String(headers['content-type']).startsWith('application/json');
    return { status, headers, body: refused ? JSON.parse(new TextDecoder().decode(bytes)) : bytes };
  };
