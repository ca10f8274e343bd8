import type { Locale } from '../locale';

interface Carrier {
  name: Record<Locale, string>;
  /** The lengths of its tracking numbers, where they are confirmed. */
  digits?: [number, ...number[]];
  /** The number goes on the end. */
  trackingPage: string;
}

const carriers = {
  cj: {
    name: { ko: 'CJ대한통운', en: 'CJ Logistics' },
    digits: [10, 12],
    trackingPage: 'https://trace.cjlogistics.com/next/tracking.html?wblNo=',
  },
  epost: {
    name: { ko: '우체국택배', en: 'Korea Post' },
    trackingPage: 'https://service.epost.go.kr/trace.RetrieveDomRigiTraceList.comm?sid1=',
  },
  hanjin: {
    name: { ko: '한진택배', en: 'Hanjin' },
    digits: [12, 14],
    trackingPage:
      'https://www.hanjin.com/kor/CMS/DeliveryMgr/WaybillResult.do?mCode=MN038&schLang=KR&wblnumText2=',
  },
  lotte: {
    name: { ko: '롯데택배', en: 'Lotte' },
    digits: [12],
    trackingPage: 'https://www.lotteglogis.com/home/reservation/tracking/linkView?InvNo=',
  },
  logen: {
    name: { ko: '로젠택배', en: 'Logen' },
    trackingPage: 'https://www.ilogen.com/web/personal/trace/',
  },
  cu: {
    name: { ko: 'CU 편의점택배', en: 'CU Post' },
    trackingPage: 'https://www.cupost.co.kr/postbox/delivery/localResult.cupost?invoice_no=',
  },
  gs: {
    name: { ko: 'GS Postbox', en: 'GS Postbox' },
    trackingPage: 'https://www.cvsnet.co.kr/invoice/tracking.do?invoice_no=',
  },
  kyungdong: {
    name: { ko: '경동택배', en: 'Kyungdong' },
    trackingPage: 'https://kdexp.com/service/delivery/etc/delivery.do?barcode=',
  },
} satisfies Record<string, Carrier>;

export type CarrierId = keyof typeof carriers;
export const CARRIERS: Record<CarrierId, Carrier> = carriers;
export const CARRIER_IDS = Object.keys(CARRIERS) as CarrierId[];

export interface Parcel {
  carrier: CarrierId;
  trackingNo: string;
}

/** Only a confirmed length refuses a number: a wrong guess would keep a seller from shipping. */
export const fitsCarrier = ({ carrier, trackingNo }: Parcel): boolean =>
  CARRIERS[carrier].digits?.includes(trackingNo.length) ?? true;

export const trackingUrl = ({ carrier, trackingNo }: Parcel): string =>
  CARRIERS[carrier].trackingPage + trackingNo;
