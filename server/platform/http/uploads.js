import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { invalidField, tooLarge, unreadable } from '../errors.js';
import { settings } from '../settings.js';

function uploadRefusal(error, maxBytes) {
  if (error.code === 'LIMIT_FILE_SIZE') return tooLarge(`This file is over the limit of ${maxBytes / 1024 / 1024} MB.`);
  return error.syscall
    ? error
    : unreadable('The upload could not be read. Send one file as multipart, in the field "file".');
}

/** Streams the request's file to the data directory and gives `{path, name, size}`. It lasts until `discardUpload`. */
export async function readUpload({ maxBytes, optional }, request, response) {
  const { default: multer } = await import('multer');
  const read = multer({
    dest: path.join(settings.dataDir, 'uploads'),
    defParamCharset: 'utf8',
    limits: { fileSize: maxBytes, files: 1, fields: 50 },
  }).single('file');

  await promisify(read)(request, response).catch((error) => {
    throw uploadRefusal(error, maxBytes);
  });
  const { file } = request;
  if (!file && !optional) throw invalidField('file', 'Choose a file to send.');
  return file && { path: file.path, name: file.originalname, size: file.size };
}

export const discardUpload = (request) => request.file && fs.rm(request.file.path, { force: true });
