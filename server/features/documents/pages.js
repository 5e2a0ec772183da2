import { createRequire } from 'node:module';
import path from 'node:path';
import compression from 'compression';
import express, { Router } from 'express';

const PDFJS = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
const fromPdfjs = (directory) => express.static(path.join(PDFJS, directory));

// The page holds no document and needs no session: the app fetches the bytes and hands them over.
const viewer = Router()
  .use(compression(), express.static(path.join(import.meta.dirname, 'public')))
  .use('/pdfjs/cmaps', fromPdfjs('cmaps'))
  .use('/pdfjs/standard_fonts', fromPdfjs('standard_fonts'))
  .use('/pdfjs', fromPdfjs('legacy'));

export default [Router().use('/viewer', viewer)];
