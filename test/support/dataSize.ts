/** `quick` must still span several pages or batches. `FULL_SIZE=1`, which CI sets, selects `full`. */
export const selectDataSize = ({ quick, full }: { quick: number; full: number }) =>
  process.env.FULL_SIZE ? full : quick;
