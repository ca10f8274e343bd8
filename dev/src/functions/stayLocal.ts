import { placeOfThisProcess } from '../place';
import { pointAtEmulators } from '../runner/loopback';

pointAtEmulators(placeOfThisProcess().ports);
