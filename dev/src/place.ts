import { REGION } from '@danchu/domain';
import { LOOPBACK, PROJECT_ID, urlOf, type Ports } from './addresses';

/** Where one running stack is. Its functions and seeds get it as JSON, in `DANCHU_PLACE`. */
export interface Place {
  ports: Ports;
  /** The address by which browsers and phones reach it. */
  host: string;
  dataFolder: string;
}

export const placeOfThisProcess = (): Place => JSON.parse(String(process.env.DANCHU_PLACE));

export const listeningHostOf = ({ host }: Place) => (host === LOOPBACK ? LOOPBACK : '0.0.0.0');

export const hostNamesOf = ({ host }: Place) => [...new Set([host, LOOPBACK, 'localhost'])];

/** What a link back into this stack's app starts with: in a browser, Expo Go or a native build. */
export const appLinkPrefixesOf = (place: Place) => [
  ...hostNamesOf(place).flatMap((host) =>
    ['http', 'exp'].map((scheme) => `${scheme}://${host}:${place.ports.app}/`),
  ),
  'danchu://',
];

export const functionUrl = (ports: Ports, name: string) =>
  `${urlOf(ports.functions)}/${PROJECT_ID}/${REGION}/${name}`;
