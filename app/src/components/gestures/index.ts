// Only useGestureParts imports this folder: a second way in would put Reanimated in the web entry.
export { SheetPanel } from './SheetPanel';
export { ViewerPanel } from './ViewerPanel';
