import { Platform } from 'react-native';
import { createFile } from './files';
import { httpRequest } from './httpRequest';
import { upload } from './upload';

export const transport = {
  // A phone's TCP send buffer accepts about this much at once, and a satellite link needs half a minute to send it.
  sendBufferBytes: Platform.OS === 'web' ? 0 : 1024 * 1024,

  async send({ text, ...call }) {
    const { content, ...response } = await (call.file ? upload(call) : httpRequest({ ...call, content: text }));
    return { ...response, text: content };
  },

  // Through `fetch`, which is another native client than those of `send`, so that it does not queue behind the upload.
  probe: ({ url, signal }) =>
    fetch(url, { method: 'HEAD', signal }).then(
      ({ ok }) => ok,
      () => false,
    ),

  async download({ name, ...call }) {
    const { content, ...response } = await httpRequest({ ...call, responseType: 'arraybuffer' });
    const bytes = new Uint8Array(content);
    if (response.status !== 200) return { ...response, text: new TextDecoder().decode(bytes) };
    return { ...response, file: createFile({ name, mime: response.header('content-type'), content: bytes }) };
  },
};
