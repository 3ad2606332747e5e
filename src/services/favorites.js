import {
  deleteFavorite,
  insertFavorite,
  listFavoriteIds,
  listFavoriteItems,
} from '../db/favorites';

export function createFavorites({ database, events }) {
  return {
    listIds: (kind) => listFavoriteIds(database, kind),
    listItems: (kind) => listFavoriteItems(database, kind),

    async setFavorite(kind, item, isFavorite) {
      const createdAt = new Date().toISOString();
      if (isFavorite) await insertFavorite(database, { kind, refId: item.id, createdAt, item });
      else await deleteFavorite(database, kind, item.id);
      events.publish('favorites');
    },
  };
}
