import type { Locale, ParcelToSend } from '@danchu/domain';
import { unparse } from 'papaparse';

const HEADINGS: Record<Locale, string[]> = {
  ko: ['받는 분', '전화번호', '우편번호', '주소', '상세 주소', '품목명', '수량', '물품 가액'],
  en: ['Recipient', 'Phone', 'Postcode', 'Address', 'Address line 2', 'Items', 'Quantity', 'Value'],
};

/** Without it, Excel reads the file in the system's encoding and garbles Korean. */
const BYTE_ORDER_MARK = '\uFEFF';

/** East Asian spreadsheets also start a formula on the full-width signs. */
const FORMULA_START = /^[=+\-@＝＋－＠\t\r]/;

/** A spreadsheet reads bare digits as a number, and drops the zero that Seoul's postcodes start with. */
const keepLeadingZero = (cell: string) => (/^0\d+$/.test(cell) ? `${cell}\t` : cell);

function rowOf({ address, orders }: ParcelToSend) {
  const { recipient, phone, postcode, line1, line2 } = address;
  const contents = orders.map((order) => order.listing.title).join(' / ');
  const value = orders.reduce((sum, order) => sum + order.itemPrice, 0);
  const texts = [recipient, phone, postcode, line1, line2, contents];
  return [...texts.map(keepLeadingZero), orders.length, value];
}

export const parcelsCsv = (parcels: ParcelToSend[], locale: Locale): string =>
  BYTE_ORDER_MARK +
  unparse([HEADINGS[locale], ...parcels.map(rowOf)], {
    quotes: true,
    escapeFormulae: FORMULA_START,
  });
