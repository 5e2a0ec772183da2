/** One exchange over XMLHttpRequest, which unlike fetch reports progress in both directions. */
export function httpRequest({ method, url, headers, content, responseType = 'text', signal, onProgress }) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const report = (event) => onProgress(event.lengthComputable ? event.loaded / event.total : undefined);
    request.open(method, url);
    request.responseType = responseType;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.addEventListener('progress', report);
    request.addEventListener('progress', content ? () => onProgress() : report);
    request.addEventListener('load', () =>
      resolve({ status: request.status, content: request.response, header: (name) => request.getResponseHeader(name) }),
    );
    for (const failure of ['error', 'abort', 'timeout']) {
      request.addEventListener(failure, () => reject(new Error(`The request ended in "${failure}"`)));
    }
    signal.addEventListener('abort', () => request.abort());
    request.send(content);
  });
}
