import { notice } from '../notices/notice';
import { paths } from '../notices/paths';

interface NewItem {
  itemId: string;
  title: string;
  nickname: string;
  photoKey: string | null;
}

export const wardrobeNotices = {
  new_item: notice<NewItem>({
    topic: 'following',
    path: ({ itemId }) => paths.item(itemId),
    ko: ({ nickname, title }) => [`${nickname} 님의 새 상품`, title],
    en: ({ nickname, title }) => [`New in ${nickname}’s wardrobe`, title],
  }),
};
