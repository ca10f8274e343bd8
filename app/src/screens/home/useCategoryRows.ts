import type { Category } from '@danchu/domain';
import { allOf, useRead } from '../../api';
import { newestIn } from '../../api/queries/items';

const ROW_LENGTH = 6;

const useRow = (category: Category) =>
  useRead(newestIn(category, ROW_LENGTH), { live: true, keep: true });

/** The newest items of each category. They arrive as one, so that Home draws once. */
export const useCategoryRows = () =>
  allOf(
    useRow('vintage'),
    useRow('luxury'),
    useRow('designer'),
    useRow('handmade'),
    useRow('overseas'),
  );
