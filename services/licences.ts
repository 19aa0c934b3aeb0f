import { writeRecords } from '@/db/writeRecords';
import { API_LIMITS } from '@/domain/api/limits';
import type { ExternalFile } from '@/types/files';
import type { Licence, LicenceFields } from '@/types/records';

import { saveMedia } from './mediaFiles';
import type { Phone } from './phone';

export const PDF_MIME_TYPE = 'application/pdf';
const PDF_SIGNATURE = '%PDF-';

export type LicenceDetails = Omit<LicenceFields, 'fileKey' | 'createdAt'>;
export type PdfReadResult =
  | { bytes: Uint8Array<ArrayBuffer>; problem?: undefined }
  | { bytes?: undefined; problem: 'not-pdf' | 'too-large' };

/** Checks the content, because other apps often give a wrong name or MIME type. */
export async function readPdf({ files }: Phone, file: ExternalFile): Promise<PdfReadResult> {
  if ((file.sizeBytes ?? 0) > API_LIMITS.mediaBytes) return { problem: 'too-large' };
  const bytes = await files.readBytes(file.uri);
  if (bytes.length > API_LIMITS.mediaBytes) return { problem: 'too-large' };
  const signature = String.fromCharCode(...bytes.subarray(0, PDF_SIGNATURE.length));
  return signature === PDF_SIGNATURE ? { bytes } : { problem: 'not-pdf' };
}

/** Stores `pdfBytes` unchanged. Resolves to the id of the new licence. */
export async function createLicence(
  phone: Phone,
  details: LicenceDetails,
  pdfBytes: Uint8Array<ArrayBuffer>,
): Promise<string> {
  const id = phone.newId();
  const fileKey = await saveMedia(phone, pdfBytes);
  const put = { ...details, fileKey, createdAt: phone.clock.now() };
  await writeRecords(phone.db, [{ kind: 'licences', id, put }]);
  return id;
}

/** Keeps the stored PDF unless `pdfBytes` replaces it. */
export async function updateLicence(
  phone: Phone,
  id: string,
  details: LicenceDetails,
  pdfBytes?: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const edit = pdfBytes ? { ...details, fileKey: await saveMedia(phone, pdfBytes) } : details;
  await writeRecords(phone.db, [{ kind: 'licences', id, edit }]);
}

export async function shareLicence(phone: Phone, { title }: Licence, uri: string): Promise<void> {
  await phone.shareFile({
    name: `${title.replace(/[\\/:*?"<>|#%]/g, '-')}.pdf`,
    mimeType: PDF_MIME_TYPE,
    chunks: [await phone.files.readBytes(uri)],
  });
}
