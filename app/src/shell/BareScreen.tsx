export const BareScreen = () => null;
