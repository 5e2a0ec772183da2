// Files to upload, as `{name, bytes}`.
import sharp from 'sharp';
import { drawPdf } from '#platform/pdf/index.js';

export const pdfFile = async (title = 'Bill of lading') => ({
  name: `${title}.pdf`,
  mime: 'application/pdf',
  bytes: await drawPdf({ title }),
});

export const blankImage = () => sharp({ create: { width: 400, height: 300, channels: 3, background: '#0033A0' } });

export const photoFile = async (name = 'Pallet.jpg') => ({
  name,
  mime: 'image/jpeg',
  bytes: await blankImage().jpeg().toBuffer(),
});
