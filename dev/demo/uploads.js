import ExcelJS from 'exceljs';
import sharp from 'sharp';
import { uploadWhole } from '../../server/features/attachments/uploads.js';

/** Uploads a text or bytes as a member, and gives the attachment's id. */
export const uploaded = async (viewer, name, content) =>
  uploadWhole(viewer, name, Buffer.from(await content));

/** A drawing of a lamp, which stands in for a photo. */
export const lampPicture = (shade, wall) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 90 120">
      <rect width="90" height="120" fill="${wall}"/><rect y="96" width="90" height="24" fill="#6d4c41"/>
      <circle cx="45" cy="44" r="34" fill="#fff8e1" opacity="0.35"/>
      <path d="M33 24h24l10 34H23z" fill="${shade}"/><path d="M43 58h4v34h9v5H34v-5h9z" fill="#c9a227"/>
    </svg>`),
  )
    .jpeg()
    .toBuffer();

/** A workbook with one sheet, whose last column is in euros. */
export function priceList(title, [headings, ...rows]) {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet(title);
  sheet.columns = headings.map((header, index) => ({ header, width: index === 0 ? 24 : 12 }));
  sheet.getRow(1).font = { bold: true };
  sheet.getColumn(headings.length).numFmt = '#,##0.00 "€"';
  sheet.addRows(rows);
  return workbook.xlsx.writeBuffer();
}
