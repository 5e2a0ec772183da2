import { httpRequest } from './httpRequest';

export function upload({ file, fields, ...call }) {
  const content = new FormData();
  for (const [name, value] of Object.entries(fields)) content.append(name, value);
  content.append('file', file.blob, file.name);
  return httpRequest({ ...call, content });
}
