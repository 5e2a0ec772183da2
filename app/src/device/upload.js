import { File, UploadType } from 'expo-file-system';

export async function upload({ method, url, headers, file, fields, signal, onProgress }) {
  const result = await new File(file.uri).upload(url, {
    httpMethod: method,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: file.mime,
    parameters: fields,
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
  const answerHeaders = new Headers(result.headers);
  return { status: result.status, content: result.body, header: (name) => answerHeaders.get(name) };
}
